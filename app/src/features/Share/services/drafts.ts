import { createStore } from "zustand";

import {
  createSheet,
  deleteSheet,
  loadedSheet,
  loadSheet,
} from "@/state/sheets/library";
import type { Sheet, SheetStore } from "@/state/sheets/sheet";

import { LinkError } from "./linkError";
import { getLink } from "./relay";
import { digestOf, type LinkVersion, snapshotOf } from "./snapshots";
import { fieldsOf } from "./sync";

const draftIdOf = (linkId: string): string => `draft-${linkId}`;

const hasEdits = (sheet: Sheet): boolean =>
  sheet.draftOf !== undefined &&
  digestOf(snapshotOf(sheet, sheet.draftOf.format)) !== sheet.base?.digest;

/** A sheet for editing a link. It is stored from its first change on. */
const startDraft = (linkId: string, link: LinkVersion): SheetStore => {
  const { lines, ...draftOf } = link.snapshot;
  const fields = fieldsOf(link);
  const draft = createStore((): Sheet => ({
    ...fields,
    id: draftIdOf(linkId),
    kind: "draft",
    createdAt: fields.updatedAt,
    draftOf,
  }));

  const stopWaiting = draft.subscribe((sheet) => {
    if (sheet.state.tape === fields.state.tape) return;
    stopWaiting();
    const stored = createSheet(sheet);
    draft.subscribe((changed) => stored.setState(changed, true));
    stored.subscribe((changed) => draft.setState(changed, true));
  });
  return draft;
};

/** Removes a stored draft that holds nothing which its link lacks. */
export const closeDraft = async (draft: SheetStore): Promise<void> => {
  const sheet = draft.getState();
  if (sheet.kind !== "draft" || !loadedSheet(sheet.id) || hasEdits(sheet))
    return;
  await deleteSheet(sheet.id).catch(() => {
    throw new LinkError("storage");
  });
};

/** Edits that never reached the link come first, and need no connection. */
export const openDraft = async (
  linkId: string,
): Promise<{ draft: SheetStore; isResumed: boolean }> => {
  const stored = await loadSheet(draftIdOf(linkId));
  if (stored && hasEdits(stored.getState()))
    return { draft: stored, isResumed: true };

  if (stored) await closeDraft(stored);
  return { draft: startDraft(linkId, await getLink(linkId)), isResumed: false };
};
