import { type Recalled, totalGroup } from "./entry";
import type { Line } from "./line";
import { resultAt } from "./results";
import { asOneStep, commitAppended, type TapeState } from "./state";
import { indexOfId, lineAt, linesOf, type Tape } from "./tape";
import { Amount, ERROR } from "./value";

/** A row's result with its source, unless it is an Error. */
export const resultToCarry = (
  tape: Tape,
  index: number,
): Recalled | undefined => {
  const operand = resultAt(tape, index);
  if (operand === ERROR) return undefined;
  return { operand, carriedFromLineId: lineAt(tape, index)?.id };
};

export const carryForward = (state: TapeState, index: number): TapeState => {
  const result = resultToCarry(state.finished, index);
  if (!result) return state;
  const carried = commitAppended(totalGroup(state), [
    { op: "start", ...result },
  ]);
  return asOneStep(state, carried);
};

/** Where a carried line's source is and what it says, if that has changed. */
export const changedSourceOf = (
  tape: Tape,
  line: Line,
): { index: number; result: string } | undefined => {
  if (line.carriedFromLineId === undefined) return undefined;
  const index = indexOfId(tape, line.carriedFromLineId);
  if (index < 0) return undefined;

  const result = resultAt(tape, index);
  const hasChanged = result === ERROR || !new Amount(result).eq(line.operand);
  return hasChanged ? { index, result } : undefined;
};

/** The totals that Add up totals would add, or none if it is not possible. */
export const totalsToAddUp = (state: TapeState): Recalled[] => {
  const { finished } = totalGroup(state);
  const lines = linesOf(finished);
  const carried = new Set(lines.map((line) => line.carriedFromLineId));
  const totals = lines.flatMap((line, index) =>
    line.op === "=" && !carried.has(line.id)
      ? [resultToCarry(finished, index)]
      : [],
  );
  const hasNoError = totals.every((total) => total !== undefined);
  return hasNoError && totals.length >= 2 ? totals : [];
};

export const addUpTotals = (state: TapeState): TapeState => {
  const totals = totalsToAddUp(state);
  if (totals.length === 0) return state;

  const added = commitAppended(
    totalGroup(state),
    totals.map((total, nth) => ({ op: nth === 0 ? "start" : "+", ...total })),
  );
  return asOneStep(state, totalGroup(added));
};
