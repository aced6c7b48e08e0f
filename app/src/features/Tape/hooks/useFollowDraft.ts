import type { LegendListRef } from "@legendapp/list/react-native";
import { rowCountOf, type TapeState } from "@paper-tape/common/tape/state";
import { lastLine } from "@paper-tape/common/tape/tape";
import { type RefObject, useEffect } from "react";

import { useTape } from "./useTape";

/** The row that the user should see after a change, if any. */
const rowToShow = (state: TapeState, before: TapeState): number | undefined => {
  const last = rowCountOf(state) - 1;
  if (state.draft) return Math.min(state.draft.index, last);
  const hasNewEnd =
    last >= rowCountOf(before) &&
    lastLine(state.tape)?.id !== lastLine(before.tape)?.id;
  return hasNewEnd ? last : undefined;
};

/** Scrolls to where the keys are writing, if the user had scrolled away. */
export const useFollowDraft = (list: RefObject<LegendListRef | null>): void => {
  const { store } = useTape();

  useEffect(() => {
    let frame = 0;
    const unsubscribe = store.subscribe(({ state }, { state: before }) => {
      const index = state === before ? undefined : rowToShow(state, before);
      if (index === undefined || index < 0) return;

      cancelAnimationFrame(frame);
      // By then the list has the new row.
      frame = requestAnimationFrame(() => {
        if (!list.current) return;
        const { start, end, isAtEnd } = list.current.getState();
        if (index === rowCountOf(state) - 1) {
          if (!isAtEnd) void list.current.scrollToEnd({ animated: false });
        } else if (index < start || index > end) {
          void list.current.scrollToIndex({
            index,
            viewPosition: 0.5,
            animated: false,
          });
        }
      });
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
    };
  }, [store, list]);
};
