import { reduce, type TapeAction } from "@paper-tape/common/tape/reducer";
import { startState, type TapeState } from "@paper-tape/common/tape/state";
import { linesOf } from "@paper-tape/common/tape/tape";

import { t } from "@/translations/t";

import { useMemory } from "../memory";
import { showNotice } from "../notices";
import { useSettings } from "../settings";
import { createSheet } from "./library";
import { nameOfCopy, type Sheet, type SheetStore, toSheetName } from "./sheet";

const now = (): string => new Date().toISOString();

/** Runs a key or a row action. False if a limit refused it, with a notice. */
export const dispatchToSheet = (
  store: SheetStore,
  action: TapeAction,
): boolean => {
  const sheet = store.getState();
  const memory = useMemory.getState().value;
  const { angle } = useSettings.getState();
  const { state, registers, passedLimit } = reduce(sheet.state, action, {
    memory,
    angle,
  });
  if (passedLimit) {
    showNotice(t(`tape.limit.${passedLimit}`));
    return false;
  }

  if (state !== sheet.state) {
    const hasChanged = state.tape !== sheet.state.tape;
    store.setState({ state, updatedAt: hasChanged ? now() : sheet.updatedAt });
  }
  if (registers.memory !== memory)
    useMemory.change({ value: registers.memory });
  if (registers.angle !== angle) useSettings.change({ angle: registers.angle });
  return true;
};

export const renameSheet = (store: SheetStore, typed: string): void =>
  store.setState({ name: toSheetName(typed), updatedAt: now() });

/** A normal sheet with the same rows, and no link or history. */
export const copyToNewSheet = (name: string, { tape }: TapeState): SheetStore =>
  createSheet({ name, state: startState(linesOf(tape)) });

export const duplicateSheet = ({ name, state }: Sheet): SheetStore =>
  copyToNewSheet(nameOfCopy(name), state);
