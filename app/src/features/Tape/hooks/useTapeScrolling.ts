import type { LegendListRef } from "@legendapp/list/react-native";
import { rowCountOf, type TapeState } from "@paper-tape/common/tape/state";
import { lastLine } from "@paper-tape/common/tape/tape";
import { type RefObject, useEffect, useMemo, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { ROW_HEIGHT } from "../styles/useRowStyles";
import { useTape } from "./useTape";

/** While folded, the list holds between half and one and a half of these. */
const FOLD_ROWS = 100;
const UNFOLD_MARGIN_ROWS = 20;

const foldedCount = (count: number): number =>
  Math.max(0, Math.floor(count / FOLD_ROWS - 0.5) * FOLD_ROWS);

/** The row that the user should see after a change, if any. */
const rowToShow = (state: TapeState, before: TapeState): number => {
  const last = rowCountOf(state) - 1;
  if (state.draft) return Math.min(state.draft.index, last);
  const hasNewEnd =
    last >= rowCountOf(before) &&
    lastLine(state.tape)?.id !== lastLine(before.tape)?.id;
  return hasNewEnd ? last : -1;
};

const reveal = (list: LegendListRef | null, index: number): void => {
  if (!list) return;
  const { start, end, isAtEnd, data } = list.getState();
  const listed = data.indexOf(index);
  if (listed === data.length - 1) {
    if (!isAtEnd) void list.scrollToEnd({ animated: false });
  } else if (listed >= 0 && (listed < start || listed > end)) {
    void list.scrollToIndex({
      index: listed,
      viewPosition: 0.5,
      animated: false,
    });
  }
};

type TapeScrolling = {
  /** Row indexes. A first item of -n stands for n folded rows. */
  items: number[];
  /** A tape opens at the row that was being edited, or else at its end. */
  opening: { initialScrollIndex?: number; initialScrollAtEnd?: boolean };
  /** Turning the phone must not hide the line that is being typed. */
  handleResize: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/**
 * Keeps the row that the keys write on in view. The list walks all its rows
 * whenever one is added, so while the user types at the end, the rows far above
 * are folded away. Scrolling towards them brings them back.
 */
export const useTapeScrolling = (
  list: RefObject<LegendListRef | null>,
  count: number,
): TapeScrolling => {
  const { store, isReadOnly } = useTape();
  const [opening] = useState((): TapeScrolling["opening"] => {
    const { draft } = store.getState().state;
    return draft?.mode === "edit"
      ? { initialScrollIndex: draft.index }
      : { initialScrollAtEnd: !isReadOnly && count > 0 };
  });
  const [isFolded, setIsFolded] = useState(opening.initialScrollAtEnd === true);
  const folded = isFolded ? foldedCount(count) : 0;

  const items = useMemo(() => {
    const rows = Array.from(
      { length: count - folded },
      (_, nth) => folded + nth,
    );
    return folded > 0 ? [-folded, ...rows] : rows;
  }, [count, folded]);

  const handleScroll: TapeScrolling["handleScroll"] = ({ nativeEvent }) => {
    const top = nativeEvent.contentOffset.y / ROW_HEIGHT;
    if (folded > 0 && top < folded + UNFOLD_MARGIN_ROWS) setIsFolded(false);
  };

  const handleResize = (): void => {
    const { draft } = store.getState().state;
    if (draft) requestAnimationFrame(() => reveal(list.current, draft.index));
  };

  useEffect(() => {
    let frame = 0;
    const unsubscribe = store.subscribe(({ state }, { state: before }) => {
      const index = state === before ? -1 : rowToShow(state, before);
      if (index < 0) return;
      const isLast = index === rowCountOf(state) - 1;
      if (isLast && list.current?.getState().isAtEnd) setIsFolded(true);
      if (index < foldedCount(rowCountOf(state))) setIsFolded(false);

      cancelAnimationFrame(frame);
      // By then the list has the new row.
      frame = requestAnimationFrame(() => reveal(list.current, index));
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
    };
  }, [store, list]);

  return { items, opening, handleResize, handleScroll };
};
