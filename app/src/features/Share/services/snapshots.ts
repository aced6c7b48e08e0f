import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import type { Snapshot } from "@paper-tape/common/share/snapshot";
import { linesOf } from "@paper-tape/common/tape/tape";
import { hash } from "fast-sha256";

import type { Sheet } from "@/state/sheets/sheet";

/** A snapshot as the relay holds it. */
export type LinkVersion = { snapshot: Snapshot; version: number };

/** The rows as they show, with the number that is being typed. */
export const snapshotOf = (sheet: Sheet, format: NumberFormat): Snapshot => ({
  name: sheet.name,
  format,
  // A draft that a second tab turned into a sheet may get a link of its own.
  ...(!sheet.link && sheet.draftOf),
  lines: linesOf(sheet.state.tape),
});

/** Equal for equal snapshots, in whatever order their fields were written. */
export const digestOf = ({ name, format, lines }: Snapshot): string => {
  const content = [
    name,
    Object.entries(format).sort(),
    lines.map((line) => [
      line.id,
      line.op,
      line.operand,
      line.fn,
      line.comment,
      line.highlight,
      line.carriedFromLineId,
    ]),
  ];
  const bytes = hash(new TextEncoder().encode(JSON.stringify(content)));
  return btoa(String.fromCharCode(...bytes));
};
