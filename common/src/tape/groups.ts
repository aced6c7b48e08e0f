import { lastLine, sizeOf, type Tape } from "./tape";

const startsUpTo = (tape: Tape, index: number): number => {
  if (!tape || index < 0) return 0;
  if (tape.line || index >= tape.size) return tape.starts;
  return (
    startsUpTo(tape.left, index) +
    startsUpTo(tape.right, index - tape.left.size)
  );
};

/** The index of the nth `start`, counted from 1, or the tape's size. */
const indexOfStart = (tape: Tape, nth: number): number => {
  if (!tape || nth > tape.starts) return sizeOf(tape);
  if (tape.line) return 0;
  return nth <= tape.left.starts
    ? indexOfStart(tape.left, nth)
    : tape.left.size + indexOfStart(tape.right, nth - tape.left.starts);
};

/** The group that holds a line: `from` is its `start`, `to` is past its end. */
export const groupAround = (
  tape: Tape,
  index: number,
): { from: number; to: number } => {
  const nth = startsUpTo(tape, index);
  return { from: indexOfStart(tape, nth), to: indexOfStart(tape, nth + 1) };
};

export const hasOpenGroup = (tape: Tape): boolean =>
  tape !== null && lastLine(tape)?.op !== "=";
