import { z } from "zod";

import { DRAFT_PHASES } from "./draft";
import { OPERATORS } from "./line";
import { lineSchema, linesSchema } from "./schema";
import { startState, type TapeState } from "./state";
import { linesOf } from "./tape";

const typedSchema = z.string().regex(/^-?(\d{1,16}(\.\d{0,12})?)?$/);

const draftSchema = z.object({
  mode: z.enum(["entry", "edit"]),
  phase: z.enum(DRAFT_PHASES),
  index: z.int().min(0),
  isReplacing: z.boolean(),
  line: lineSchema,
  typed: typedSchema,
  exponent: z
    .object({ name: z.enum(["pow", "root"]), typed: typedSchema })
    .optional(),
});

const savedShape = z.object({
  lines: linesSchema,
  draft: draftSchema.optional(),
  pending: z.enum(OPERATORS).optional(),
  isCleared: z.literal(true).optional(),
});

/** A tape as JSON: its lines, and the key presses in progress. No history. */
export type SavedTape = z.infer<typeof savedShape>;

const hasDraftInPlace = ({ lines, draft }: SavedTape): boolean => {
  if (!draft) return true;
  const { index, line, isReplacing, mode } = draft;
  const isOpenAbove = (lines[index - 1]?.op ?? "=") !== "=";
  const rowsBelow = lines.length - index - (isReplacing ? 1 : 0);
  const isStart = line.op === "start";
  return (
    line.op !== "=" &&
    isOpenAbove !== isStart &&
    (mode === "entry" ? rowsBelow === 0 : rowsBelow >= 0) &&
    (isReplacing
      ? lines[index]?.id === line.id && lines[index].op !== "="
      : lines.every(({ id }) => id !== line.id) &&
        (!isStart || rowsBelow === 0))
  );
};

export const savedTapeSchema = savedShape.refine(
  hasDraftInPlace,
  "The line being typed does not fit the tape.",
);

export const saveTape = (state: TapeState): SavedTape => ({
  lines: linesOf(state.finished),
  draft: state.draft ?? undefined,
  pending: state.pending ?? undefined,
  isCleared: state.isCleared || undefined,
});

export const restoreTape = ({ lines, ...cursor }: SavedTape): TapeState =>
  startState(lines, cursor);
