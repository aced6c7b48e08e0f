import { addUpTotals } from "./carrying";
import { withExponentClosed } from "./draft";
import { pressWhileEditing } from "./editing";
import { finishDraft, recall, totalGroup, totalToCarry } from "./entry";
import type { Key, Registers } from "./keys";
import { type Limit, passedLimit } from "./limits";
import { actOnRow, type RowAction } from "./rowActions";
import {
  asDraftStep,
  asOneStep,
  commitAppended,
  type NewLine,
  redo,
  type TapeState,
  undo,
  withDraft,
} from "./state";
import { lastLine, type Tape } from "./tape";
import { pressWhileTyping } from "./typing";
import { isFault, Sum, toStored, withinRange } from "./value";

export type TapeAction =
  | RowAction
  | { type: "key"; key: Key }
  | { type: "paste"; amounts: readonly string[] }
  /** Totals the open group, then adds lines that begin with a `start`. */
  | { type: "append"; lines: readonly NewLine[] }
  /** `finish` is the first half of a row action that changes nothing: Copy. */
  | { type: "sum" | "finish" | "undo" | "redo" };

type Outcome = {
  state: TapeState;
  registers: Registers;
  /** Set when the action was refused, and nothing changed. */
  passedLimit?: Limit;
};

const paste = (state: TapeState, amounts: readonly string[]): TapeState => {
  const [operand] = amounts;
  if (operand === undefined) return state;
  if (amounts.length === 1) {
    const { draft } = state;
    const pasted =
      draft?.mode === "edit"
        ? withDraft(state, { ...withExponentClosed(draft), typed: operand })
        : recall(state, { operand });
    return asDraftStep(state, pasted);
  }

  const before = finishDraft(state);
  const lines = amounts.map<NewLine>((amount, nth) => ({
    op: nth === 0 && !before.pending ? "start" : "+",
    operand: amount,
  }));
  return { ...commitAppended(before, lines), pending: "+" };
};

const nextState = (
  state: TapeState,
  action: TapeAction,
  registers: Registers,
): TapeState => {
  switch (action.type) {
    case "key":
      return state.draft?.mode === "edit"
        ? pressWhileEditing(state, state.draft, action.key, registers)
        : pressWhileTyping(state, action.key, registers);
    case "paste":
      return paste(state, action.amounts);
    case "append":
      return asOneStep(
        finishDraft(state),
        commitAppended(totalGroup(state), action.lines),
      );
    case "sum":
      return addUpTotals(finishDraft(state));
    case "finish":
      return finishDraft(state);
    case "undo":
      return undo(state);
    case "redo":
      return redo(state);
    default:
      return actOnRow(state, action);
  }
};

const nextRegisters = (
  registers: Registers,
  key: Key,
  after: TapeState,
): Registers => {
  if (key === "mc") return { ...registers, memory: "0" };
  if (key === "angle") {
    return { ...registers, angle: registers.angle === "deg" ? "rad" : "deg" };
  }
  const total = (key === "mplus" || key === "mminus") && totalToCarry(after);
  if (!total) return registers;

  const memory = withinRange(
    Sum[key === "mplus" ? "add" : "sub"](registers.memory, total.operand),
  );
  return isFault(memory)
    ? registers
    : { ...registers, memory: toStored(memory) };
};

export const limitPassedBy = (tape: Tape): Limit | undefined =>
  tape
    ? passedLimit(
        {
          lines: tape.size,
          functionLines: tape.functionLines,
          bytes: tape.bytes,
        },
        lastLine(tape),
      )
    : undefined;

/** The one calculator: the app, a shared sheet and the widget all run this. */
export const reduce = (
  state: TapeState,
  action: TapeAction,
  registers: Registers,
): Outcome => {
  const next = nextState(state, action, registers);
  const limit = limitPassedBy(next.tape) ?? limitPassedBy(next.finished);
  if (limit) return { state, registers, passedLimit: limit };
  return {
    state: next,
    registers:
      action.type === "key"
        ? nextRegisters(registers, action.key, next)
        : registers,
  };
};
