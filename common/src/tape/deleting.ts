import { termOf } from "./functions";
import { groupAround } from "./groups";
import type { Line } from "./line";
import { lineAt, splice, type Tape } from "./tape";
import { flipSign, isFault, toOperand, toStored } from "./value";

/** The same value as a plain operand. An Error keeps the function that causes it. */
const withoutFunction = (line: Line): Line => {
  const term = termOf(line.operand, line.fn);
  if (!line.fn || isFault(term)) return line;
  return {
    ...line,
    operand: toStored(term),
    fn: undefined,
    carriedFromLineId: undefined,
  };
};

/** A `start` as a `+` line of the same value: `+ 10%` would mean something else. */
export const startAsAddition = (start: Line): Line => ({
  ...(start.fn === "percent" ? withoutFunction(start) : start),
  op: "+",
});

const asStart = (line: Line): Line => {
  if (line.op !== "−") return { ...line, op: "start" };

  // Flipping the argument of x² or cos would leave the value's sign as it was.
  const plain = line.fn === "percent" ? line : withoutFunction(line);
  if (plain.fn && plain.fn !== "percent") return { ...plain, op: "start" };
  return {
    ...plain,
    op: "start",
    operand: toOperand(flipSign(plain.operand)),
    carriedFromLineId: undefined,
  };
};

/** Removes a line and keeps the groups around it well formed. */
export const deleteLine = (tape: Tape, index: number, line: Line): Tape => {
  const next = lineAt(tape, index + 1);
  if (next && line.op === "start") {
    return splice(tape, index, 2, next.op === "=" ? [] : [asStart(next)]);
  }
  if (next && line.op === "=") {
    const isItsCarry = next.carriedFromLineId === line.id && !next.fn;
    return splice(tape, index, 2, isItsCarry ? [] : [startAsAddition(next)]);
  }
  return splice(tape, index, 1);
};

export const deleteGroup = (tape: Tape, index: number): Tape => {
  const { from, to } = groupAround(tape, index);
  return splice(tape, from, to - from);
};
