import type { Migration } from "kysely";

import { createLinks } from "./001-links";

/** Run in the order of their names. A released one never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-links": createLinks,
};
