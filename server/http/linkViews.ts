import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { linkIdSchema } from "@paper-tape/common/share/api";
import type { RequestHandler } from "express";
import { LRUCache } from "lru-cache";

import type { LinkRow } from "../database/connect";
import type { LinkStore } from "../database/links";
import { nextTurn } from "../slices";
import { Refusal } from "./errors";

const CACHE_BYTES = 64_000_000;
const CACHE_MS = 10 * 60_000;

type View = { plain: Buffer; gzipped: Buffer };

/** Looks a link up by the id in an address, or refuses with a 404. */
export const requireLink = async <Link>(
  id: string,
  find: (id: string) => Promise<Link | undefined>,
): Promise<Link> => {
  const link = linkIdSchema.safeParse(id).success && (await find(id));
  if (link) return link;
  throw new Refusal(404, "This link doesn't exist, or is no longer shared.");
};

/**
 * Serves a link as `draw` gives it, drawn and compressed once per version. Each
 * request asks the database for the version, so that no relay shows a link that
 * another has since changed or stopped.
 */
export const serveLink = (
  store: LinkStore,
  contentType: string,
  draw: (link: LinkRow) => string | Promise<string>,
): RequestHandler<{ id: string }> => {
  const views = new LRUCache<string, View, string>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    ttl: CACHE_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: id }) => {
      await nextTurn();
      const link = await requireLink(id, (id) => store.find(id));
      const text = await draw(link);
      await nextTurn();
      const plain = Buffer.from(text);
      return { plain, gzipped: await promisify(gzip)(plain) };
    },
  });

  return async (request, response) => {
    const { id } = request.params;
    const { version } = await requireLink(id, (id) => store.findHead(id));
    const view = await views.forceFetch(`${id} ${version}`, { context: id });
    const isGzipped = request.acceptsEncodings("gzip") !== false;
    const body = isGzipped ? view.gzipped : view.plain;
    if (isGzipped) response.setHeader("Content-Encoding", "gzip");
    response.writeHead(200, {
      "Content-Type": `${contentType}; charset=utf-8`,
      "Content-Length": body.length,
      Vary: "Accept-Encoding",
    });
    response.end(body);
  };
};
