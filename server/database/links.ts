import DataLoader from "dataloader";

import type { Connection, Database, LinkRow } from "./connect";

/** The shape of the JSON in `snapshot`. */
const FORMAT_VERSION = 1;

type NewLink = Pick<LinkRow, "id" | "owner_hash" | "edit_hash" | "snapshot">;
type LinkHead = Pick<LinkRow, "version" | "owner_hash" | "edit_hash">;

/** Every query of the relay. Each is one statement, and so atomic. */
export class LinkStore {
  private readonly db: Database;
  private readonly wipe: Connection["wipe"];
  /** Every view asks for a head: those that arrive together share one query. */
  private readonly heads = new DataLoader<string, LinkHead | undefined>(
    (ids) => this.findHeads(ids),
    { cache: false, maxBatchSize: 50, batchScheduleFn: setImmediate },
  );

  constructor({ db, wipe }: Connection) {
    this.db = db;
    this.wipe = wipe;
  }

  async ping(): Promise<void> {
    await this.db.selectFrom("links").select("version").limit(1).execute();
  }

  /** Gives the new link, or the one that its owner token already has. */
  add(link: NewLink): Promise<LinkRow> {
    return this.db
      .insertInto("links")
      .values({
        ...link,
        format_version: FORMAT_VERSION,
        version: 1,
        updated_at: new Date().toISOString(),
      })
      .onConflict((conflict) =>
        // Changes nothing, but unlike DO NOTHING it returns the row.
        conflict
          .column("owner_hash")
          .doUpdateSet({ owner_hash: link.owner_hash }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  find(id: string): Promise<LinkRow | undefined> {
    return this.db
      .selectFrom("links")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
  }

  /** A link without its snapshot, which may be megabytes. */
  findHead(id: string): Promise<LinkHead | undefined> {
    return this.heads.load(id);
  }

  private async findHeads(
    ids: readonly string[],
  ): Promise<(LinkHead | undefined)[]> {
    const heads = await this.db
      .selectFrom("links")
      .select(["id", "version", "owner_hash", "edit_hash"])
      .where("id", "in", [...new Set(ids)])
      .execute();
    return ids.map((id) => heads.find((head) => head.id === id));
  }

  /** False if the link has moved on from `baseVersion`, or is gone. */
  async replace(
    id: string,
    baseVersion: number,
    snapshot: string,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.db
      .updateTable("links")
      .set({
        snapshot,
        format_version: FORMAT_VERSION,
        version: baseVersion + 1,
        updated_at: new Date().toISOString(),
      })
      .where("id", "=", id)
      .where("version", "=", baseVersion)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  async remove(id: string): Promise<void> {
    await this.db.deleteFrom("links").where("id", "=", id).execute();
    this.wipe?.();
  }
}
