import { z } from "zod";

import { numberFormatSchema } from "../format/numberFormat";
import { linesSchema, sheetNameSchema } from "../tape/schema";

/**
 * A sheet as a link holds it. Parsing drops unknown fields and each line's
 * `result`: whoever shows a snapshot works the results out from the operands.
 */
export const snapshotSchema = z.object({
  name: sheetNameSchema,
  lines: linesSchema,
  format: numberFormatSchema,
});

export type Snapshot = z.infer<typeof snapshotSchema>;
