import { termOf } from "./functions";
import type { Line, LineFunction, PowerName } from "./line";
import {
  Amount,
  flipSign,
  FRACTION_DIGITS,
  isFault,
  toOperand,
  toStored,
  WHOLE_DIGITS,
} from "./value";

/**
 * What the next digit does: `typing` appends it, `untouched` (an edit) and
 * `offered` (a negated total) replace the operand, `finished` starts afresh.
 */
export const DRAFT_PHASES = [
  "typing",
  "untouched",
  "offered",
  "finished",
] as const;

/** The line that the keys are working on: the entry, or a row being edited. */
export type Draft = {
  readonly mode: "entry" | "edit";
  readonly phase: (typeof DRAFT_PHASES)[number];
  readonly index: number;
  /** Whether it stands in for a finished line, or is a new one. */
  readonly isReplacing: boolean;
  /** Everything but the operand, which is `typed`. */
  readonly line: Line;
  /** May be unfinished: empty, `-` or `12.` */
  readonly typed: string;
  /** The y of `xʸ` or `ʸ√x` while it is typed. */
  readonly exponent?: { readonly name: PowerName; readonly typed: string };
};

export const hasDigits = (typed: string): boolean => /\d/.test(typed);

const withCharacter = (typed: string, character: string): string => {
  const sign = typed.startsWith("-") ? "-" : "";
  const [whole = "", fraction] = typed.slice(sign.length).split(".");

  if (fraction !== undefined) {
    const isIgnored = character === "." || fraction.length >= FRACTION_DIGITS;
    return isIgnored ? typed : typed + character;
  }
  if (whole.length > WHOLE_DIGITS) return typed;
  if (character === ".") return `${sign}${whole || "0"}.`;
  if (whole === "0") return sign + character;
  return whole.length < WHOLE_DIGITS ? typed + character : typed;
};

const functionOf = ({ line, exponent }: Draft): LineFunction | undefined =>
  exponent && hasDigits(exponent.typed)
    ? `${exponent.name}:${toOperand(exponent.typed)}`
    : line.fn;

/** The line that the draft would become now. */
export const lineOfDraft = (draft: Draft): Line => {
  const { line } = draft;
  const operand = toOperand(draft.typed);
  const isStillCarried =
    line.carriedFromLineId !== undefined &&
    new Amount(operand).eq(line.operand);
  return {
    ...line,
    operand,
    fn: functionOf(draft),
    carriedFromLineId: isStillCarried ? line.carriedFromLineId : undefined,
  };
};

export const withFunction = (draft: Draft, fn?: LineFunction): Draft => ({
  ...draft,
  line: { ...draft.line, fn },
  exponent: undefined,
});

/** Ends the typing of y. Without digits, the key that began it is dropped. */
export const withExponentClosed = (draft: Draft): Draft =>
  withFunction(draft, functionOf(draft));

/** Makes the function's value the operand; undefined if that is an Error. */
export const withFunctionApplied = (open: Draft): Draft | undefined => {
  const draft = withExponentClosed(open);
  const { fn } = draft.line;
  if (!fn || fn === "percent") return draft;

  const term = termOf(toOperand(draft.typed), fn);
  if (isFault(term)) return undefined;
  return { ...withFunction(draft), typed: toStored(term), phase: "finished" };
};

/** Changes y while it is typed, and the operand otherwise. */
const retype = (draft: Draft, change: (typed: string) => string): Draft => {
  const { exponent } = draft;
  return exponent
    ? { ...draft, exponent: { ...exponent, typed: change(exponent.typed) } }
    : { ...draft, typed: change(draft.typed) };
};

export const withDigit = (draft: Draft, character: string): Draft => ({
  ...retype(draft, (typed) => withCharacter(typed, character)),
  phase: "typing",
});

export const withoutLastCharacter = (draft: Draft): Draft => ({
  ...retype(draft, (typed) => typed.slice(0, -1)),
  phase: "typing",
});

export const withSignFlipped = (draft: Draft): Draft => retype(draft, flipSign);
