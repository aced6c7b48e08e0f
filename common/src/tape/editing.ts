import {
  type Draft,
  withDigit,
  withExponentClosed,
  withFunction,
  withoutLastCharacter,
  withSignFlipped,
} from "./draft";
import {
  characterOfKey,
  functionOfKey,
  type Key,
  OPERATOR_OF_KEY,
  type Registers,
} from "./keys";
import { type LineFunction, splitFunction } from "./line";
import { commitDraft, type TapeState, withDraft } from "./state";
import { pressWhileTyping } from "./typing";

const toggleFunction = (open: Draft, fn: LineFunction): Draft => {
  const edit = withExponentClosed(open);
  const current = edit.line.fn && splitFunction(edit.line.fn)[0];
  return withFunction(edit, current === splitFunction(fn)[0] ? undefined : fn);
};

const isReplacedByDigit = (edit: Draft): boolean =>
  edit.phase === "untouched" && !edit.exponent && edit.typed !== "-";

/** The edit after a key that does not end it. */
const revise = (edit: Draft, key: Key, registers: Registers): Draft => {
  const character = characterOfKey(key);
  if (character) {
    const target = isReplacedByDigit(edit) ? { ...edit, typed: "" } : edit;
    return withDigit(target, character);
  }

  const op = OPERATOR_OF_KEY[key];
  if (op && edit.line.op !== "start") {
    return { ...edit, line: { ...edit.line, op } };
  }

  const fn = functionOfKey(key, registers.angle);
  if (fn) return toggleFunction(edit, fn);

  switch (key) {
    case "pow":
    case "root":
      return {
        ...withExponentClosed(edit),
        exponent: { name: key, typed: "" },
      };
    case "sign":
      return withSignFlipped(edit);
    case "back":
      return edit.exponent?.typed === ""
        ? withFunction(edit)
        : withoutLastCharacter(edit);
    case "mr":
      return { ...withExponentClosed(edit), typed: registers.memory };
    default:
      return edit;
  }
};

/** A key pressed while a row is being edited. */
export const pressWhileEditing = (
  state: TapeState,
  edit: Draft,
  key: Key,
  registers: Registers,
): TapeState => {
  if (key === "equals") return commitDraft(state);
  if (key === "clear") return withDraft(state, null);

  const confirmsFirst =
    key === "mplus" ||
    key === "mminus" ||
    (key in OPERATOR_OF_KEY && edit.phase === "typing");
  return confirmsFirst
    ? pressWhileTyping(commitDraft(state), key, registers)
    : withDraft(state, revise(edit, key, registers));
};
