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

/** `wipe` clears what deleted rows have left in the database's own files. */
type Engine = { dialect: Dialect; wipe?: () => void };
export type Connection = { db: Database; wipe: Engine["wipe"] };

/** Under the app's 10 s, so that it hears of the failure. */
const POSTGRES_TIMEOUT_MS = 8000;
/** Waiting for another process's lock, such as a backup's, blocks every request. */
const SQLITE_WAIT_MS = 150;

const sqliteEngine = (dataDir: string): Engine => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, "relay.sqlite"), {
    timeout: SQLITE_WAIT_MS,
  });
  database.pragma("journal_mode = WAL");
  // An acknowledged write survives a power cut, and a stopped link is wiped.
  database.pragma("synchronous = FULL");
  database.pragma("secure_delete = ON");
  return {
    dialect: new SqliteDialect({ database }),
    wipe: () => database.pragma("wal_checkpoint(TRUNCATE)"),
  };
};

const postgresEngine = (connectionString: string): Engine => {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
    query_timeout: POSTGRES_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection would end the process. The pool
  // speaks for idle ones; a busy one fails its query too, which is logged.
  pool.on("error", (error) => logFailure("an idle connection", error));
  pool.on("connect", (client) => client.on("error", () => undefined));
  return { dialect: new PostgresDialect({ pool }) };
};

/** Connects, and brings the tables up to date. */
export const openDatabase = async (config: Config): Promise<Connection> => {
  const { dialect, wipe } = config.DATABASE_URL
    ? postgresEngine(config.DATABASE_URL)
    : sqliteEngine(config.DATA_DIR);
  const db: Database = new Kysely({ dialect });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  return { db, wipe };
};
