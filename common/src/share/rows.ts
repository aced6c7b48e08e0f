import {
  formatAmount,
  formatResult,
  isAlarmingResult,
} from "../format/formatNumber";
import type { NumberFormat } from "../format/numberFormat";
import { changeOf } from "../tape/arithmetic";
import { groupAround, hasOpenGroup } from "../tape/groups";
import { type Highlight, isAdditive } from "../tape/line";
import { type Step, stepsOf, totalOf } from "../tape/results";
import { sizeOf, type Tape } from "../tape/tape";
import { isFault, toStored } from "../tape/value";
import { checkable, operandText } from "./operandText";
import { FAULT_REASONS, itemCountLabel, SUBTOTAL } from "./wording";

/** One row as every view draws it. Parts that a row lacks are empty. */
export type DisplayRow = {
  /** A `subtotal` closes an unfinished group in whatever is shared. */
  kind: "start" | "line" | "total" | "subtotal";
  operator: string;
  operand: string;
  /** What a `+` or `−` percent comes to: `38.00`. */
  amount: string;
  /** `3 items` on a total, `Subtotal` on a subtotal. */
  label: string;
  result: string;
  /** Negative or Error: drawn in red. */
  isAlarming: boolean;
  /** Why the result is Error, on the row that caused it. */
  reason: string;
  comment: string;
  highlight: Highlight | undefined;
};

const resultParts = (
  stored: string,
  format: NumberFormat,
): Pick<DisplayRow, "result" | "isAlarming"> => {
  const result = formatResult(stored, format);
  return { result, isAlarming: isAlarmingResult(result) };
};

const percentAmount = (step: Step, format: NumberFormat): string => {
  const { line, term, before, after } = step;
  if (line.fn !== "percent" || !isAdditive(line)) return "";
  if (isFault(term) || isFault(before) || isFault(after)) return "";
  const change = toStored(changeOf(line, term, before));
  return formatAmount(checkable(change, format), format);
};

export const rowOfStep = (
  tape: Tape,
  step: Step,
  format: NumberFormat,
): DisplayRow => {
  const { index, line, before, after } = step;
  const isStart = line.op === "start";
  const isTotal = line.op === "=";
  const isCause = isFault(after) && (isStart || !isFault(before));
  return {
    kind: isStart ? "start" : isTotal ? "total" : "line",
    operator: isStart ? "" : line.op,
    operand: operandText(line, format),
    amount: percentAmount(step, format),
    label: isTotal ? itemCountLabel(index - groupAround(tape, index).from) : "",
    ...resultParts(toStored(after), format),
    reason: isCause ? FAULT_REASONS[after] : "",
    comment: line.comment ?? "",
    highlight: line.highlight,
  };
};

/**
 * The rows that sharing draws, from line `from` up to `to`. An unfinished group
 * ends with its subtotal, after the last line.
 */
export const displayRows = (
  tape: Tape,
  format: NumberFormat,
  from = 0,
  to = sizeOf(tape),
): DisplayRow[] => {
  const rows = stepsOf(tape, from, to).map((step) =>
    rowOfStep(tape, step, format),
  );
  if (to >= sizeOf(tape) && hasOpenGroup(tape)) {
    rows.push({
      kind: "subtotal",
      operator: "",
      operand: "",
      amount: "",
      label: SUBTOTAL,
      ...resultParts(totalOf(tape), format),
      reason: "",
      comment: "",
      highlight: undefined,
    });
  }
  return rows;
};
