import type { Migration } from "kysely";

export const createLinks: Migration = {
  up: (db) =>
    db.schema
      .createTable("links")
      // SQLite runs migrations outside a transaction, so one may be repeated.
      .ifNotExists()
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("format_version", "integer", (column) => column.notNull())
      .addColumn("owner_hash", "text", (column) => column.notNull().unique())
      .addColumn("edit_hash", "text", (column) => column.notNull())
      .addColumn("version", "integer", (column) => column.notNull())
      .addColumn("updated_at", "text", (column) => column.notNull())
      // Last, so that SQLite reads the other columns without walking its pages.
      // Text, because PostgreSQL's jsonb refuses NUL and lone surrogates.
      .addColumn("snapshot", "text", (column) => column.notNull())
      .execute(),
};
