import { mkdirSync } from "node:fs";
import { join } from "node:path";

import Sqlite from "better-sqlite3";
import {
  type Dialect,
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteDialect,
} from "kysely";
import { Pool } from "pg";

import type { Config } from "../config";
import { logFailure } from "../log";
import { MIGRATIONS } from "./migrations";

export type LinkRow = {
  id: string;
  format_version: number;
  owner_hash: string;
  edit_hash: string;
  version: number;
  updated_at: string;
  /** JSON, with each line's result. */
  snapshot: string;
};

export type Database = Kysely<{ links: LinkRow }>;

/** Under the app's 10 s, so that it hears of the failure. */
const POSTGRES_TIMEOUT_MS = 8000;

const sqliteDialect = (dataDir: string): Dialect => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, "relay.sqlite"));
  database.pragma("journal_mode = WAL");
  // An acknowledged write survives a power cut, and a stopped link is wiped.
  database.pragma("synchronous = FULL");
  database.pragma("secure_delete = ON");
  return new SqliteDialect({ database });
};

const postgresDialect = (connectionString: string): Dialect => {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
    query_timeout: POSTGRES_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection would end the process. The pool
  // speaks for idle ones; a busy one fails its query too, which is logged.
  pool.on("error", (error) => logFailure("an idle connection", error));
  pool.on("connect", (client) => client.on("error", () => undefined));
  return new PostgresDialect({ pool });
};

/** Connects, and brings the tables up to date. */
export const openDatabase = async (config: Config): Promise<Database> => {
  const db: Database = new Kysely({
    dialect: config.DATABASE_URL
      ? postgresDialect(config.DATABASE_URL)
      : sqliteDialect(config.DATA_DIR),
  });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  return db;
};
