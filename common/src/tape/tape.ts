import { bytesOfLine } from "./limits";
import { hasLandscapeFunction, type Line } from "./line";
import type { Amount, Value } from "./value";

/** The net effect of a stretch that only adds and subtracts. */
export type Shift = {
  sum: Amount;
  /** No subtotal inside the stretch is further than this from its input. */
  reach: Amount;
  places: number;
};

/** Filled in by `results.ts` on demand; never changes what a stretch means. */
type Memo = {
  term: Value | undefined;
  shift: Shift | null | undefined;
  input: Value | undefined;
  output: Value | undefined;
};

type Summary = Memo & {
  readonly size: number;
  readonly height: number;
  readonly starts: number;
  readonly functionLines: number;
  readonly bytes: number;
  readonly lowestId: string;
  readonly highestId: string;
};

export type Leaf = Summary & { readonly line: Line };
type Branch = Summary & {
  readonly line: null;
  readonly left: Stretch;
  readonly right: Stretch;
};
export type Stretch = Leaf | Branch;

/**
 * The lines of a sheet as an immutable balanced tree. A change copies one path
 * and shares the rest, so its cost, and an undo step's, grows with log n.
 */
export type Tape = Stretch | null;

const leaf = (line: Line): Leaf => ({
  line,
  size: 1,
  height: 0,
  starts: line.op === "start" ? 1 : 0,
  functionLines: hasLandscapeFunction(line) ? 1 : 0,
  bytes: bytesOfLine(line),
  lowestId: line.id,
  highestId: line.id,
  term: undefined,
  shift: undefined,
  input: undefined,
  output: undefined,
});

const branch = (left: Stretch, right: Stretch): Branch => ({
  line: null,
  left,
  right,
  size: left.size + right.size,
  height: Math.max(left.height, right.height) + 1,
  starts: left.starts + right.starts,
  functionLines: left.functionLines + right.functionLines,
  bytes: left.bytes + right.bytes,
  lowestId: left.lowestId < right.lowestId ? left.lowestId : right.lowestId,
  highestId:
    left.highestId > right.highestId ? left.highestId : right.highestId,
  term: undefined,
  shift: undefined,
  input: undefined,
  output: undefined,
});

/** A branch of two sides whose heights differ by at most two, rotated level. */
const balanced = (left: Stretch, right: Stretch): Stretch => {
  if (!left.line && left.height > right.height + 1) {
    const { left: outer, right: inner } = left;
    return inner.line || inner.height <= outer.height
      ? branch(outer, branch(inner, right))
      : branch(branch(outer, inner.left), branch(inner.right, right));
  }
  if (!right.line && right.height > left.height + 1) {
    const { left: inner, right: outer } = right;
    return inner.line || inner.height <= outer.height
      ? branch(branch(left, inner), outer)
      : branch(branch(left, inner.left), branch(inner.right, outer));
  }
  return branch(left, right);
};

const join = (left: Stretch, right: Stretch): Stretch => {
  if (!left.line && left.height > right.height + 1) {
    return balanced(left.left, join(left.right, right));
  }
  if (!right.line && right.height > left.height + 1) {
    return balanced(join(left, right.left), right.right);
  }
  return branch(left, right);
};

const concat = (left: Tape, right: Tape): Tape =>
  left && right ? join(left, right) : (left ?? right);

export const tapeOf = (
  lines: readonly Line[],
  from = 0,
  to = lines.length,
): Tape => {
  if (to - from > 1) {
    const middle = (from + to) >> 1;
    return concat(tapeOf(lines, from, middle), tapeOf(lines, middle, to));
  }
  const line = lines[from];
  return line ? leaf(line) : null;
};

export const sizeOf = (tape: Tape): number => tape?.size ?? 0;

const replace = (tape: Tape, from: number, to: number, by: Tape): Tape => {
  if (!tape || (from <= 0 && to >= tape.size)) return by;
  if (tape.line) return to <= 0 ? concat(by, tape) : concat(tape, by);

  const { left, right } = tape;
  if (to <= left.size) return concat(replace(left, from, to, by), right);
  const isAllRight = from >= left.size;
  return concat(
    isAllRight ? left : replace(left, from, left.size, null),
    replace(right, from - left.size, to - left.size, by),
  );
};

/** As `Array.prototype.toSpliced`. */
export const splice = (
  tape: Tape,
  index: number,
  count: number,
  lines: readonly Line[] = [],
): Tape => replace(tape, index, index + count, tapeOf(lines));

export const append = (tape: Tape, lines: readonly Line[]): Tape =>
  concat(tape, tapeOf(lines));

export const lineAt = (tape: Tape, index: number): Line | undefined => {
  if (!tape || index < 0 || index >= tape.size) return undefined;
  if (tape.line) return tape.line;
  return index < tape.left.size
    ? lineAt(tape.left, index)
    : lineAt(tape.right, index - tape.left.size);
};

export const lastLine = (tape: Tape): Line | undefined =>
  lineAt(tape, sizeOf(tape) - 1);

export const linesOf = (tape: Tape, into: Line[] = []): Line[] => {
  if (!tape) return into;
  if (!tape.line) return linesOf(tape.right, linesOf(tape.left, into));
  into.push(tape.line);
  return into;
};

/** The index of the line with this id, or -1. */
export const indexOfId = (tape: Tape, id: string): number => {
  if (!tape || id < tape.lowestId || id > tape.highestId) return -1;
  if (tape.line) return 0;

  const inLeft = indexOfId(tape.left, id);
  if (inLeft >= 0) return inLeft;
  const inRight = indexOfId(tape.right, id);
  return inRight < 0 ? -1 : tape.left.size + inRight;
};
