import { carryForward, changedSourceOf, resultToCarry } from "./carrying";
import { deleteGroup, deleteLine, startAsAddition } from "./deleting";
import { finishDraft, recall } from "./entry";
import { LIMITS } from "./limits";
import { type Highlight, isSameLine, type Line } from "./line";
import { commit, mint, type TapeState, withDraft, withNewDraft } from "./state";
import { indexOfId, lineAt, splice } from "./tape";
import { ERROR } from "./value";

export const ROW_VERBS = [
  "tap",
  "carry",
  "reuse", // Duplicate result: the row's result becomes the entry.
  "insert",
  "update",
  "duplicate",
  "delete",
  "drop", // Delete calculation: the row's whole group goes.
] as const;

export type RowAction = { index: number } & (
  | { type: (typeof ROW_VERBS)[number] }
  | { type: "comment"; comment: string }
  | { type: "highlight"; highlight: Highlight | undefined }
);

const actOnLine = (
  state: TapeState,
  action: RowAction,
  index: number,
  line: Line,
): TapeState => {
  const { finished } = state;
  const isTotal = line.op === "=";
  const rewrite = (change: Partial<Line>): TapeState => {
    const next = { ...line, ...change };
    if (isSameLine(next, line)) return state;
    return commit(state, splice(finished, index, 1, [next]));
  };

  switch (action.type) {
    case "tap":
      if (isTotal) return state;
      return withDraft(state, {
        mode: "edit",
        phase: "untouched",
        index,
        isReplacing: true,
        line,
        typed: line.operand,
      });
    case "insert":
      return withNewDraft(state, {
        mode: "edit",
        phase: "untouched",
        index: isTotal ? index : index + 1,
        line: { op: "+", operand: "0" },
        typed: "",
      });
    case "carry":
      return carryForward(state, index);
    case "reuse": {
      const result = resultToCarry(finished, index);
      return result ? recall(state, result) : state;
    }
    case "update": {
      const operand = changedSourceOf(finished, line)?.result ?? ERROR;
      return operand === ERROR ? state : rewrite({ operand });
    }
    case "duplicate": {
      if (isTotal) return carryForward(state, index);
      const [next, copy] = mint(state, [
        line.op === "start" ? startAsAddition(line) : line,
      ]);
      return commit(next, splice(finished, index + 1, 0, copy));
    }
    case "delete":
      return commit(state, deleteLine(finished, index, line));
    case "drop":
      return commit(state, deleteGroup(finished, index));
    case "comment": {
      const comment = action.comment.trim().slice(0, LIMITS.commentLength);
      return rewrite({ comment: comment || undefined });
    }
    case "highlight":
      return rewrite({ highlight: action.highlight });
  }
};

/** Any action on a row first finishes the entry, or confirms the edit. */
export const actOnRow = (open: TapeState, action: RowAction): TapeState => {
  const target = lineAt(open.tape, action.index);
  const isOwnEdit =
    open.draft?.mode === "edit" && open.draft.index === action.index;
  if (!target || (isOwnEdit && action.type === "tap")) return open;

  // Finishing can drop an empty inserted line, which moves the rows below it.
  const state = finishDraft(open);
  const index = indexOfId(state.finished, target.id);
  const line = lineAt(state.finished, index);
  return line ? actOnLine(state, action, index, line) : state;
};
