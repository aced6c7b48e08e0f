import { totalOf } from "@paper-tape/common/tape/results";
import { decimalSchema } from "@paper-tape/common/tape/schema";
import { rowCountOf } from "@paper-tape/common/tape/state";
import { ERROR } from "@paper-tape/common/tape/value";
import { z } from "zod";
import { create } from "zustand";

import { type Sheet, sheetFieldsSchema } from "./sheet";

/** A sheet's entry in the index. It can always be rebuilt from the sheet. */
export const cardSchema = sheetFieldsSchema
  .pick({ name: true, kind: true, updatedAt: true })
  .extend({
    total: decimalSchema.or(z.literal(ERROR)),
    lineCount: z.int().min(0),
    hasLink: z.boolean(),
    /** Tells, without parsing, whether the card describes the stored sheet. */
    stamp: z.string(),
  });

export type ReadableCard = z.infer<typeof cardSchema> & { id: string };
export type Card = ReadableCard | { id: string; kind: "unreadable" };

/** A record begins with its format version and revision. */
export const stampOf = (record: string): string =>
  `${record.length} ${record.slice(0, 40)}`;

export const cardOf = (sheet: Sheet, record = ""): ReadableCard => ({
  id: sheet.id,
  name: sheet.name,
  kind: sheet.kind,
  updatedAt: sheet.updatedAt,
  total: totalOf(sheet.state.tape),
  lineCount: rowCountOf(sheet.state),
  hasLink: sheet.link?.linkId !== undefined,
  stamp: stampOf(record),
});

export const useCards = create<{ cards: Record<string, Card> }>(() => ({
  cards: {},
}));

export const showCard = (card: Card): void =>
  useCards.setState(({ cards }) => ({ cards: { ...cards, [card.id]: card } }));

export const hideCard = (id: string): void =>
  useCards.setState(({ cards: { [id]: hidden, ...cards } }) => ({ cards }));
