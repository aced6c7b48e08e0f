import { applyLine } from "./arithmetic";
import { termOf } from "./functions";
import { isAdditive, type Line } from "./line";
import { type Leaf, type Shift, sizeOf, type Stretch, type Tape } from "./tape";
import {
  type Amount,
  EXACT_SUM_PLACES,
  isFault,
  LARGEST,
  Sum,
  toStored,
  type Value,
  ZERO,
} from "./value";

/** A line with the running value on either side of it. */
export type Step = {
  index: number;
  line: Line;
  term: Value;
  before: Value;
  after: Value;
};

const termOfLeaf = (leaf: Leaf): Value =>
  (leaf.term ??= termOf(leaf.line.operand, leaf.line.fn));

const measureShift = (stretch: Stretch): Shift | null => {
  if (stretch.line) {
    const { line } = stretch;
    if (line.op === "=") return { sum: ZERO, reach: ZERO, places: 0 };
    if (!isAdditive(line) || line.fn === "percent") return null;

    const term = termOfLeaf(stretch);
    if (isFault(term)) return null;
    return {
      sum: line.op === "+" ? term : term.neg(),
      reach: term.isNeg() ? term.neg() : term,
      places: term.decimalPlaces(),
    };
  }

  const left = shiftOf(stretch.left);
  const right = left && shiftOf(stretch.right);
  if (!left || !right) return null;
  const sum = Sum.add(left.sum, right.sum);
  const isAllPositive = left.sum === left.reach && right.sum === right.reach;
  return {
    sum,
    reach: isAllPositive ? sum : Sum.add(left.reach, right.reach),
    places: Math.max(left.places, right.places),
  };
};

const shiftOf = (stretch: Stretch): Shift | null => {
  if (stretch.shift === undefined) stretch.shift = measureShift(stretch);
  return stretch.shift;
};

/** Whether line-by-line addition would neither round nor overflow. */
const canJump = (input: Amount, { reach, places }: Shift): boolean =>
  Math.max(places, input.decimalPlaces()) <= EXACT_SUM_PLACES &&
  (Math.max(input.e, reach.e) < LARGEST.e - 1 ||
    Sum.add(input.abs(), reach).lte(LARGEST));

const compute = (stretch: Stretch, input: Value): Value => {
  if (stretch.line) return applyLine(input, stretch.line, termOfLeaf(stretch));
  if (stretch.right.starts > 0) return run(stretch.right, ZERO);
  if (stretch.starts === 0) {
    if (isFault(input)) return input;
    const shift = shiftOf(stretch);
    if (shift && canJump(input, shift)) return Sum.add(input, shift.sum);
  }
  return run(stretch.right, run(stretch.left, input));
};

const isSameValue = (a: Value, b: Value): boolean =>
  a === b || (!isFault(a) && !isFault(b) && a.eq(b));

/** The running value after a stretch. Each remembers its latest answer. */
const run = (stretch: Stretch, given: Value): Value => {
  const input = stretch.starts > 0 ? ZERO : given;
  if (stretch.input && stretch.output && isSameValue(stretch.input, input)) {
    return stretch.output;
  }
  stretch.output = compute(stretch, input);
  stretch.input = input;
  return stretch.output;
};

/** The running value after the first `count` lines of a stretch. */
const runFirst = (stretch: Stretch, count: number, input: Value): Value => {
  if (count <= 0) return input;
  if (stretch.line || count >= stretch.size) return run(stretch, input);

  const { left, right } = stretch;
  return count <= left.size
    ? runFirst(left, count, input)
    : runFirst(right, count - left.size, run(left, input));
};

/** Evaluates the lines from `from` up to, but not including, `to`. */
export const stepsOf = (tape: Tape, from = 0, to = sizeOf(tape)): Step[] => {
  const steps: Step[] = [];
  if (!tape) return steps;
  let before = runFirst(tape, from, ZERO);

  const visit = (stretch: Stretch, index: number): void => {
    if (index >= to || index + stretch.size <= from) return;
    if (!stretch.line) {
      visit(stretch.left, index);
      visit(stretch.right, index + stretch.left.size);
      return;
    }
    const { line } = stretch;
    const term = termOfLeaf(stretch);
    const after = applyLine(before, line, term);
    steps.push({ index, line, term, before, after });
    before = after;
  };
  visit(tape, 0);
  return steps;
};

/** The stored result of one line: a decimal string, or `Error`. */
export const resultAt = (tape: Tape, index: number): string =>
  toStored(tape ? runFirst(tape, index + 1, ZERO) : ZERO);

/** A sheet's total is the result of its last row. */
export const totalOf = (tape: Tape): string => resultAt(tape, sizeOf(tape) - 1);
