import { type Draft, hasDigits } from "./draft";
import { hasOpenGroup } from "./groups";
import type { Operator } from "./line";
import { totalOf } from "./results";
import {
  commitAppended,
  commitDraft,
  type TapeState,
  withDraft,
  withNewDraft,
} from "./state";
import { lastLine, sizeOf } from "./tape";
import { ERROR } from "./value";

/** A value with the line that it came from, if that is to be remembered. */
export type Recalled = { operand: string; carriedFromLineId?: string };

/** Puts the entry on the tape and leaves `next` pending, or confirms the edit. */
export const finishDraft = (
  state: TapeState,
  next: Operator = "+",
): TapeState => {
  const { draft } = state;
  if (draft?.mode !== "entry") return commitDraft(state);
  if (!hasDigits(draft.typed)) return clearEntry(state, draft);
  return { ...commitDraft(state), pending: next, isCleared: false };
};

/** Drops the entry; its operator stays pending. */
export const clearEntry = (state: TapeState, entry: Draft): TapeState => {
  const { op } = entry.line;
  const cleared = commitDraft(withDraft(state, { ...entry, typed: "" }));
  return op === "start" || op === "=" ? cleared : { ...cleared, pending: op };
};

/** What `=` does. */
export const totalGroup = (state: TapeState): TapeState => {
  const next = finishDraft(state);
  return hasOpenGroup(next.finished)
    ? commitAppended(next, [{ op: "=", operand: "0" }])
    : next;
};

/** The total that the next operator would carry. */
export const totalToCarry = (state: TapeState): Recalled | undefined => {
  const last = lastLine(state.finished);
  if (last?.op !== "=" || state.isCleared) return undefined;
  const operand = totalOf(state.finished);
  return operand === ERROR
    ? undefined
    : { operand, carriedFromLineId: last.id };
};

export const openEntry = (
  state: TapeState,
  phase: Draft["phase"],
  typed: string,
): TapeState =>
  withNewDraft(state, {
    mode: "entry",
    phase,
    typed,
    index: sizeOf(state.finished),
    line: { op: state.pending ?? "start", operand: "0" },
  });

/** Makes a finished value the entry, in place of any that is being typed. */
export const recall = (state: TapeState, value: Recalled): TapeState => {
  const open = state.draft ? state : openEntry(state, "finished", "");
  if (!open.draft) return state;
  return withDraft(open, {
    ...open.draft,
    phase: "finished",
    typed: value.operand,
    exponent: undefined,
    line: {
      ...open.draft.line,
      carriedFromLineId: undefined,
      ...value,
      fn: undefined,
    },
  });
};
