import { createHash } from "node:crypto";

import {
  noticeHtml,
  PAGE_SCRIPT,
  pageAround,
} from "@paper-tape/common/share/html";
import { rowHtml } from "@paper-tape/common/share/htmlRows";
import { PAGE_STYLE } from "@paper-tape/common/share/htmlStyle";
import { displayRows } from "@paper-tape/common/share/rows";
import type { Snapshot } from "@paper-tape/common/share/snapshot";
import { tapeOf } from "@paper-tape/common/tape/tape";
import { type ErrorRequestHandler, Router } from "express";

import type { LinkRow } from "../../database/connect";
import type { LinkStore } from "../../database/links";
import { Refusal, refusalOf } from "../../http/errors";
import { keepPrivate, securityHeaders } from "../../http/headers";
import { serveLink } from "../../http/linkViews";
import { inSlices, nextTurn } from "../../slices";

const MISSING_PAGE = noticeHtml(
  "This link isn't available",
  "Its sender may have stopped sharing it, or part of the address is missing. Ask them for a new link.",
);
const FAILURE_PAGE = noticeHtml(
  "Couldn't load shared sheet",
  "Reload this page in a moment.",
);

const hashSource = (text: string): string =>
  `'sha256-${createHash("sha256").update(text).digest("base64")}'`;

const drawPage = async (link: LinkRow, hasWebApp: boolean): Promise<string> => {
  await nextTurn();
  const { name, lines, format } = JSON.parse(link.snapshot) as Snapshot;
  await nextTurn();
  const tape = tapeOf(lines);
  const rows = await inSlices(lines.length, (from, to) =>
    displayRows(tape, format, from, to),
  );
  const rowsHtml = await inSlices(rows.length, (from, to) =>
    rows.slice(from, to).map((row) => rowHtml(row, format)),
  );
  await nextTurn();
  const date = new Date(link.updated_at);
  return pageAround(
    { name, tape, format, date, link: { id: link.id, hasWebApp } },
    rows,
    rowsHtml,
  );
};

const showError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (refusalOf(error).status < 500) response.status(404).send(MISSING_PAGE);
  else response.status(500).send(FAILURE_PAGE);
};

export const pageRouter = (store: LinkStore, hasWebApp: boolean): Router =>
  Router()
    .use(
      securityHeaders({
        styleSrc: [hashSource(PAGE_STYLE)],
        scriptSrc: [hashSource(PAGE_SCRIPT)],
        imgSrc: ["data:"],
      }),
      keepPrivate,
    )
    .get(
      "/:id",
      serveLink(store, "text/html", (link) => drawPage(link, hasWebApp)),
    )
    .use(() => {
      throw new Refusal(404, "There is no such page.");
    })
    .use(showError);
