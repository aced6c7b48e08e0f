import {
  formatAmount,
  formatResult,
  formatTyped,
  isAlarmingResult,
  rounded,
} from "../format/formatNumber";
import type { NumberFormat } from "../format/numberFormat";
import { changedSourceOf } from "../tape/carrying";
import { type Draft, hasDigits, lineOfDraft } from "../tape/draft";
import { groupAround, hasOpenGroup } from "../tape/groups";
import { isAdditive } from "../tape/line";
import { resultAt, type Step, stepsOf } from "../tape/results";
import type { TapeState } from "../tape/state";
import { lineAt, sizeOf, splice, type Tape } from "../tape/tape";
import { ERROR, isFault, isZeroText, toStored } from "../tape/value";
import { checkable, functionText, operandText } from "./operandText";
import { type DisplayRow, rowOfStep } from "./rows";

/** A display row with the hints that only the live tape shows. */
export type ScreenRow = DisplayRow & {
  isEditing: boolean;
  /** `178.40 × 0.45`, where a reader might expect precedence. */
  actsOn: string;
  /** For a carried line whose source has changed: its row number, else 0. */
  sourceNumber: number;
  sourceResult: string;
};

/** What the calculator's display shows. */
type Readout = {
  entry: string;
  caption: "subtotal" | "total";
  /** The number of the row being edited, else 0. */
  editedNumber: number;
  subtotal: string;
  isAlarming: boolean;
  /** The stored subtotal, where rounding hides some of its digits. */
  unrounded: string;
};

const calmTapes = new WeakMap<TapeState, Tape>();

/** `÷ 0` may be on its way to `÷ 0.5`, so until then it changes nothing. */
const calmTapeOf = (state: TapeState): Tape => {
  const { draft, tape } = state;
  const isUnsettledDivisor =
    draft?.line.op === "÷" &&
    isZeroText(draft.typed) &&
    (hasDigits(draft.typed)
      ? draft.phase === "typing" && !draft.exponent
      : draft.mode === "edit" && !draft.isReplacing);
  if (!isUnsettledDivisor) return tape;

  const calm =
    calmTapes.get(state) ??
    splice(tape, draft.index, 1, [
      { ...lineOfDraft(draft), operand: "1", fn: undefined },
    ]);
  calmTapes.set(state, calm);
  return calm;
};

const actsOnText = (
  tape: Tape,
  step: Step,
  operand: string,
  format: NumberFormat,
): string => {
  const { index, line, before } = step;
  if ((line.op !== "×" && line.op !== "÷") || isFault(before)) return "";
  const above = lineAt(tape, index - 1);
  if (!above || !isAdditive(above)) return "";
  const subtotal = formatAmount(checkable(toStored(before), format), format);
  return `${subtotal} ${line.op} ${operand}`;
};

export const screenRows = (
  state: TapeState,
  format: NumberFormat,
  from: number,
  to: number,
): ScreenRow[] => {
  const tape = calmTapeOf(state);
  const { draft } = state;
  return stepsOf(tape, from, to).map((step) => {
    const row = rowOfStep(tape, step, format);
    const isDraft = step.index === draft?.index;
    const operand =
      isDraft && tape !== state.tape
        ? operandText(lineOfDraft(draft), format)
        : row.operand;
    const source = changedSourceOf(tape, step.line);
    return {
      ...row,
      operand,
      isEditing: isDraft && draft.mode === "edit",
      actsOn: actsOnText(tape, step, operand, format),
      sourceNumber: source ? source.index + 1 : 0,
      sourceResult: source ? formatResult(source.result, format) : "",
    };
  });
};

const draftText = (draft: Draft, format: NumberFormat): string => {
  const { line, exponent, typed } = draft;
  const fn = exponent
    ? (`${exponent.name}:${exponent.typed}` as const)
    : line.fn;
  const number = formatTyped(typed, format);
  const operand =
    fn && hasDigits(typed) ? functionText(fn, number, format) : number;
  return line.op === "start" ? operand || "0" : `${line.op} ${operand}`.trim();
};

export const readoutOf = (state: TapeState, format: NumberFormat): Readout => {
  const { draft, pending, isCleared } = state;
  const tape = calmTapeOf(state);
  const isEditing = draft?.mode === "edit";
  const end = isEditing ? groupAround(tape, draft.index).to : sizeOf(tape);
  const isBlank = !tape || (isCleared && !isEditing && !hasOpenGroup(tape));

  const stored = isBlank ? "0" : resultAt(tape, end - 1);
  const subtotal = formatResult(stored, format);
  const isRounded =
    stored !== ERROR && rounded(stored, format.decimals) !== stored;
  return {
    entry: draft
      ? draftText(draft, format)
      : (pending ?? (isBlank ? "0" : subtotal)),
    caption:
      !isBlank && lineAt(tape, end - 1)?.op === "=" ? "total" : "subtotal",
    editedNumber: isEditing ? draft.index + 1 : 0,
    subtotal,
    isAlarming: isAlarmingResult(subtotal),
    unrounded: isRounded ? formatTyped(stored, format) : "",
  };
};
