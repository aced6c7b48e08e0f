import { type Draft, hasDigits, lineOfDraft } from "./draft";
import { hasOpenGroup } from "./groups";
import { isSameLine, type Line, type Operator } from "./line";
import { append, lineAt, sizeOf, splice, type Tape, tapeOf } from "./tape";

const UNDO_STEPS = 200;

/** Everything that undo brings back. */
export type Frame = {
  readonly finished: Tape;
  readonly draft: Draft | null;
  /** What each paste into this draft replaced, oldest first. */
  readonly replaced: readonly Draft[];
  /** The operator of the next line. There is one whenever a group is open. */
  readonly pending: Operator | null;
  /** After C: the display shows 0 and the last total is not carried. */
  readonly isCleared: boolean;
};

export type TapeState = Frame & {
  /** Every row as the user sees it: the finished lines with the draft. */
  readonly tape: Tape;
  readonly past: readonly Frame[];
  readonly future: readonly Frame[];
  readonly nextId: number;
};

const tapeWithDraft = ({ finished, draft }: Frame): Tape => {
  if (!draft) return finished;
  const { index, isReplacing, mode, typed } = draft;
  // Confirming an empty edit cancels it, so that is what it previews.
  if (!hasDigits(typed) && isReplacing && mode === "edit") return finished;

  const isRow = hasDigits(typed) || mode === "edit";
  const rows = isRow ? [lineOfDraft(draft)] : [];
  return splice(finished, index, isReplacing ? 1 : 0, rows);
};

const frameOf = ({
  finished,
  draft,
  replaced,
  pending,
  isCleared,
}: Frame): Frame => ({
  finished,
  draft,
  replaced,
  pending,
  isCleared,
});

/** The frame before the latest paste into its draft, or else before the draft. */
const beforeDraft = (frame: Frame): Frame => ({
  ...frameOf(frame),
  draft: frame.replaced.at(-1) ?? null,
  replaced: frame.replaced.slice(0, -1),
});

const withFrame = (state: TapeState, frame: Frame): TapeState => ({
  ...state,
  ...frame,
  tape: tapeWithDraft(frame),
});

const counterIn = (id = ""): number => (/^\d{1,15}$/.test(id) ? Number(id) : 0);

/** A tape with no history, ready for the next key. */
export const startState = (
  lines: readonly Line[] = [],
  cursor: Partial<Omit<Frame, "finished" | "replaced">> = {},
): TapeState => {
  const finished = tapeOf(lines);
  const frame: Frame = {
    finished,
    draft: cursor.draft ?? null,
    replaced: [],
    pending: hasOpenGroup(finished) ? (cursor.pending ?? "+") : null,
    isCleared: cursor.isCleared ?? false,
  };
  // A deleted source's id is not reused either, or its carry would point astray.
  const highestId = [...lines, frame.draft?.line].reduce(
    (highest, line) =>
      Math.max(
        highest,
        counterIn(line?.id),
        counterIn(line?.carriedFromLineId),
      ),
    0,
  );
  return {
    ...frame,
    tape: tapeWithDraft(frame),
    past: [],
    future: [],
    nextId: highestId + 1,
  };
};

export type NewLine = Omit<Line, "id">;

/** Gives new lines their ids. */
export const mint = (
  state: TapeState,
  lines: readonly NewLine[],
): [TapeState, Line[]] => [
  { ...state, nextId: state.nextId + lines.length },
  lines.map((line, offset) => ({ ...line, id: String(state.nextId + offset) })),
];

export const withDraft = (
  state: TapeState,
  draft: Draft | null,
): TapeState => ({
  ...withFrame(state, {
    ...frameOf(state),
    draft,
    replaced: draft ? state.replaced : [],
  }),
  future: draft?.mode === "entry" ? [] : state.future,
});

/** Opens a draft for a line that is not on the tape yet. */
export const withNewDraft = (
  state: TapeState,
  { line, ...draft }: Omit<Draft, "line" | "isReplacing"> & { line: NewLine },
): TapeState =>
  withDraft(
    { ...state, nextId: state.nextId + 1 },
    {
      ...draft,
      isReplacing: false,
      line: { ...line, id: String(state.nextId) },
    },
  );

/** Makes `finished` the tape, as one undo step. */
export const commit = (state: TapeState, finished: Tape): TapeState => ({
  ...state,
  finished,
  tape: finished,
  draft: null,
  replaced: [],
  pending: hasOpenGroup(finished) ? (state.pending ?? "+") : null,
  past: [
    ...state.past.slice(1 - UNDO_STEPS),
    // A confirmed edit is one step, whatever was pasted into it.
    beforeDraft(state.draft?.mode === "edit" ? withDraft(state, null) : state),
  ],
  future: [],
});

export const commitAppended = (
  state: TapeState,
  lines: readonly NewLine[],
): TapeState => {
  const [next, minted] = mint(state, lines);
  return { ...commit(next, append(state.finished, minted)), isCleared: false };
};

/** Whether there is a draft, and finishing it would change the tape. */
const hasChanges = ({ draft, finished }: Frame): boolean => {
  if (!draft) return false;
  const original = draft.isReplacing && lineAt(finished, draft.index);
  if (!original) return hasDigits(draft.typed);
  return hasDigits(draft.typed)
    ? !isSameLine(original, lineOfDraft(draft))
    : draft.mode === "entry";
};

/** Writes the draft onto the tape, as it is previewed. */
export const commitDraft = (state: TapeState): TapeState => {
  if (!state.draft) return state;
  return hasChanges(state) ? commit(state, state.tape) : withDraft(state, null);
};

/** Lets undo return to the draft of `before`, which `after` has overwritten. */
export const asDraftStep = (before: TapeState, after: TapeState): TapeState =>
  before.draft && hasChanges(before)
    ? {
        ...after,
        replaced: [...before.replaced.slice(1 - UNDO_STEPS), before.draft],
        future: [],
      }
    : after;

/** Merges the steps taken since `before` into one. */
export const asOneStep = (before: TapeState, after: TapeState): TapeState =>
  after.finished === before.finished
    ? after
    : { ...after, past: commit(before, after.finished).past };

export const canUndo = (state: TapeState): boolean =>
  state.draft !== null || state.past.length > 0;

/**
 * Typing an entry empties `future`. An edit keeps it for when it is cancelled,
 * and until then only redoes a paste that was undone in it.
 */
export const canRedo = ({ draft, future }: TapeState): boolean =>
  draft?.mode === "edit"
    ? future.at(-1)?.replaced.at(-1) === draft
    : future.length > 0;

/** A draft goes first, then the steps before it. */
export const undo = (state: TapeState): TapeState => {
  const future = [...state.future, frameOf(state)];
  if (state.draft) {
    const undone = withFrame(state, beforeDraft(state));
    // Redone, an unchanged edit would only stand in the way of the real steps.
    const isInTheWay =
      state.draft.mode === "edit" &&
      !undone.draft &&
      !hasChanges(state) &&
      state.future.length > 0;
    return isInTheWay ? undone : { ...undone, future };
  }
  const frame = state.past.at(-1);
  if (!frame) return state;
  return {
    ...withFrame(state, frame),
    past: state.past.slice(0, -1),
    future,
  };
};

export const redo = (state: TapeState): TapeState => {
  const frame = state.future.at(-1);
  if (!frame || !canRedo(state)) return state;
  return {
    ...withFrame(state, frame),
    past: frame.draft ? state.past : [...state.past, frameOf(state)],
    future: state.future.slice(0, -1),
  };
};

export const rowCountOf = (state: TapeState): number => sizeOf(state.tape);
