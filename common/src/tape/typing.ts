import {
  type Draft,
  hasDigits,
  withDigit,
  withFunction,
  withFunctionApplied,
  withoutLastCharacter,
  withSignFlipped,
} from "./draft";
import {
  clearEntry,
  finishDraft,
  openEntry,
  recall,
  totalGroup,
  totalToCarry,
} from "./entry";
import { hasOpenGroup } from "./groups";
import {
  characterOfKey,
  functionOfKey,
  type Key,
  OPERATOR_OF_KEY,
  type Registers,
} from "./keys";
import type { Operator } from "./line";
import { commitAppended, type TapeState, withDraft } from "./state";
import { lastLine, sizeOf } from "./tape";
import { flipSign, toOperand } from "./value";

const typeDigit = (state: TapeState, character: string): TapeState => {
  const { draft } = state;
  if (!draft) return typeDigit(openEntry(state, "typing", ""), character);
  if (draft.phase === "finished" && !draft.exponent) {
    return typeDigit(totalGroup(state), character);
  }
  const target = draft.phase === "offered" ? { ...draft, typed: "-" } : draft;
  return withDraft(state, withDigit(target, character));
};

const typeOperator = (open: TapeState, operator: Operator): TapeState => {
  const state = finishDraft(open);
  if (state.pending) return { ...state, pending: operator };

  const total = totalToCarry(state);
  if (total) {
    const carried = commitAppended(state, [{ op: "start", ...total }]);
    return { ...carried, pending: operator };
  }
  return operator === "−" ? openEntry(state, "typing", "-") : state;
};

const typeSign = (state: TapeState): TapeState => {
  const { draft } = state;
  if (!draft) {
    const total = totalToCarry(state);
    return total
      ? openEntry(state, "offered", toOperand(flipSign(total.operand)))
      : openEntry(state, "typing", "-");
  }
  const target = draft.exponent ? draft : withFunctionApplied(draft);
  if (!target) return state;
  if (target.typed === "-") return clearEntry(state, target);

  const phase = target.phase === "offered" ? "finished" : target.phase;
  return withDraft(state, { ...withSignFlipped(target), phase });
};

const reopenLastLine = (state: TapeState): TapeState => {
  const line = lastLine(state.finished);
  if (!line || line.op === "=") return state;
  return withDraft(state, {
    mode: "entry",
    phase: line.fn || line.carriedFromLineId ? "finished" : "typing",
    index: sizeOf(state.finished) - 1,
    isReplacing: true,
    line,
    typed: line.operand,
  });
};

const typeBack = (state: TapeState): TapeState => {
  const { draft } = state;
  if (!draft) return reopenLastLine(state);
  if (draft.line.fn || draft.exponent) {
    const phase = draft.line.carriedFromLineId ? "finished" : "typing";
    return withDraft(state, { ...withFunction(draft), phase });
  }
  const shorter = withoutLastCharacter(draft);
  return shorter.typed ? withDraft(state, shorter) : clearEntry(state, draft);
};

const typeClear = (state: TapeState): TapeState => {
  const next = state.draft ? clearEntry(state, state.draft) : totalGroup(state);
  return { ...next, isCleared: !hasOpenGroup(next.finished) };
};

/** Applies a function key to the entry, or else to the total, carried. */
const typeFunction = (
  state: TapeState,
  apply: (entry: Draft) => Draft,
): TapeState => {
  const { draft } = state;
  if (!draft) {
    const totalled = totalGroup(state);
    const total = totalToCarry(totalled);
    return total ? typeFunction(recall(totalled, total), apply) : totalled;
  }
  if (!hasDigits(draft.typed) || draft.line.fn === "percent") return state;
  const plain = withFunctionApplied(draft);
  return plain ? withDraft(state, apply(plain)) : state;
};

/** A key pressed while no row is being edited. */
export const pressWhileTyping = (
  state: TapeState,
  key: Key,
  registers: Registers,
): TapeState => {
  const character = characterOfKey(key);
  if (character) return typeDigit(state, character);

  const operator = OPERATOR_OF_KEY[key];
  if (operator) return typeOperator(state, operator);

  const fn = functionOfKey(key, registers.angle);
  if (fn === "percent" && !state.draft) return state;
  if (fn) {
    return typeFunction(state, (entry) => ({
      ...withFunction(entry, fn),
      phase: "finished",
    }));
  }

  switch (key) {
    case "pow":
    case "root":
      return typeFunction(state, (entry) => ({
        ...entry,
        phase: entry.phase === "offered" ? "finished" : entry.phase,
        exponent: { name: key, typed: "" },
      }));
    case "sign":
      return typeSign(state);
    case "back":
      return typeBack(state);
    case "clear":
      return typeClear(state);
    case "mr":
      return recall(state, { operand: registers.memory });
    case "equals":
    case "mplus":
    case "mminus":
      return totalGroup(state);
    default:
      return state;
  }
};
