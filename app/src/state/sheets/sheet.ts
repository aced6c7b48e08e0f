import { LIMITS } from "@paper-tape/common/tape/limits";
import {
  restoreTape,
  savedTapeSchema,
  saveTape,
} from "@paper-tape/common/tape/saved";
import { sheetNameSchema } from "@paper-tape/common/tape/schema";
import type { TapeState } from "@paper-tape/common/tape/state";
import { z } from "zod";
import type { StoreApi } from "zustand";

import { t } from "@/translations/t";

import { decodeRecord, encodeRecord } from "../records";
import { linkFields } from "./linkFields";

export const sheetFieldsSchema = z.object({
  name: sheetNameSchema,
  /** A `draft` holds unsaved edits to someone's link, and is not listed. */
  kind: z.enum(["normal", "widget", "draft"]),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** The latest widget group on this tape. It may still be in the widget too. */
  lastWidgetGroup: z.object({ series: z.string(), number: z.int() }).optional(),
  ...linkFields,
});

const recordSchema = sheetFieldsSchema.extend({
  revision: z.int().min(1),
  tape: savedTapeSchema,
});

export type Sheet = z.infer<typeof sheetFieldsSchema> & {
  id: string;
  state: TapeState;
};

/** A loaded sheet. Whatever is set on it is saved. */
export type SheetStore = StoreApi<Sheet>;

export const encodeSheet = (
  { id, state, ...fields }: Sheet,
  revision: number,
): string => encodeRecord({ revision, ...fields, tape: saveTape(state) });

export const decodeSheet = (
  id: string,
  text: string,
): { sheet: Sheet; revision: number } | undefined => {
  const record = decodeRecord(text, recordSchema);
  if (!record) return undefined;
  const { revision, tape, ...fields } = record;
  return { revision, sheet: { ...fields, id, state: restoreTape(tape) } };
};

/** Cuts without leaving half of an emoji. */
const cut = (text: string, length: number): string =>
  text.slice(0, length).replace(/[\ud800-\udbff]$/, "");

export const toSheetName = (typed: string): string =>
  cut(typed.trim(), LIMITS.nameLength) || t("sheets.untitled");

export const nameOfCopy = (name: string): string => {
  const room = LIMITS.nameLength - t("sheets.copyName", { name: "" }).length;
  return t("sheets.copyName", { name: cut(name, room) });
};
