import { createStore } from "zustand";

import { randomId } from "@/device/randomId";
import { t } from "@/translations/t";

import { showNotice } from "../notices";
import { scheduleWrite } from "../writeQueue";
import { cardOf, showCard } from "./cards";
import {
  decodeSheet,
  encodeSheet,
  nameOfCopy,
  type Sheet,
  type SheetStore,
} from "./sheet";
import { readSheetRecord, writeCard, writeSheetRecord } from "./sheetStorage";

/** A sheet as this tab last read or wrote it. */
export type Stored = { sheet: Sheet; revision: number; record: string };

/** A sheet in memory, kept in step with its record. */
export type LiveSheet = {
  store: SheetStore;
  /** Takes over what another tab stored, unless there are changes here. */
  refresh: () => Promise<void>;
  stopSaving: () => void;
};

const showRecord = (id: string, record: string): void => {
  const sheet = decodeSheet(id, record)?.sheet;
  showCard(sheet ? cardOf(sheet, record) : { id, kind: "unreadable" });
};

export const createLiveSheet = (initial: Sheet, loaded?: Stored): LiveSheet => {
  const store = createStore(() => initial);
  let stored = loaded;
  /** Writes that reported a failure may have gone through all the same. */
  let unconfirmed: string | undefined;
  let isSaving = true;

  /** Leaves the record to whoever changed it, and goes on as a copy. */
  const becomeCopy = (theirs: string): void => {
    const { id, name, link } = store.getState();
    const copyName = nameOfCopy(name);
    showRecord(id, theirs);
    store.setState({
      id: randomId(),
      kind: "normal",
      name: copyName,
      // A link that only this tab knows of must stay stoppable.
      link: link && theirs.includes(link.ownerToken) ? undefined : link,
    });
    stored = undefined;
    showNotice(t("sheets.forked", { name: copyName }));
  };

  const write = async (): Promise<void> => {
    if (!isSaving) return;

    const found = await readSheetRecord(store.getState().id).catch(
      (error: unknown) => {
        // The list shows what is in memory, stored or not.
        showCard(cardOf(store.getState()));
        throw error;
      },
    );
    if (found !== null && found !== stored?.record && found !== unconfirmed) {
      becomeCopy(found);
    } else if (found !== null && found === unconfirmed) {
      const revision = (stored?.revision ?? 0) + 1;
      stored = { sheet: stored?.sheet ?? initial, revision, record: found };
    }

    const sheet = store.getState();
    const revision = (stored?.revision ?? 0) + 1;
    const record = encodeSheet(sheet, revision);
    const card = cardOf(sheet, record);
    showCard(card);
    unconfirmed = record;
    await writeSheetRecord(sheet.id, record);
    stored = { sheet, revision, record };
    unconfirmed = undefined;
    await writeCard(card);
  };

  const refresh = async (): Promise<void> => {
    const { id } = store.getState();
    const record = await readSheetRecord(id);
    if (record === null || record === stored?.record) return;
    if (store.getState() !== stored?.sheet) return;

    const theirs = decodeSheet(id, record);
    // A record that is not later than ours was written without seeing ours.
    if (!theirs || theirs.revision <= stored.revision)
      return scheduleWrite(write);
    stored = { ...theirs, record };
    store.setState(theirs.sheet, true);
    showCard(cardOf(theirs.sheet, record));
  };

  store.subscribe((sheet) => {
    if (sheet !== stored?.sheet) scheduleWrite(write);
  });
  if (!loaded) scheduleWrite(write);

  return {
    store,
    refresh,
    stopSaving: () => {
      isSaving = false;
    },
  };
};
