import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { rowCountOf } from "@paper-tape/common/tape/state";
import { memo, useCallback, useRef } from "react";

import { RowIndexContext } from "../hooks/useRowIndex";
import { useTape, useTapeValue } from "../hooks/useTape";
import { useTapeScrolling } from "../hooks/useTapeScrolling";
import { useCalculatorStyles } from "../styles/useCalculatorStyles";
import { ROW_HEIGHT } from "../styles/useRowStyles";
import { TapeRow } from "./TapeRow";

const typeOfItem = (item: number): string => (item < 0 ? "fold" : "row");

const heightOfFold = (item: number): number | undefined =>
  item < 0 ? -item * ROW_HEIGHT : undefined;

type TapeListProps = { onMenu: (index: number) => void };

/** Knows only how many rows there are. Each row reads its own line. */
export const TapeList = memo(function TapeList({ onMenu }: TapeListProps) {
  const styles = useCalculatorStyles();
  const { isReadOnly } = useTape();
  const count = useTapeValue(rowCountOf);
  const list = useRef<LegendListRef>(null);
  const { items, opening, handleResize, handleScroll } = useTapeScrolling(
    list,
    count,
  );

  const renderRow = useCallback(
    ({ item }: { item: number }) =>
      item < 0 ? null : (
        <RowIndexContext value={item}>
          <TapeRow onMenu={onMenu} />
        </RowIndexContext>
      ),
    [onMenu],
  );

  return (
    <LegendList
      ref={list}
      data={items}
      keyExtractor={String}
      renderItem={renderRow}
      estimatedItemSize={ROW_HEIGHT}
      drawDistance={2 * ROW_HEIGHT}
      recycleItems
      getItemType={typeOfItem}
      getFixedItemSize={heightOfFold}
      onLayout={handleResize}
      onScroll={handleScroll}
      maintainVisibleContentPosition
      {...opening}
      alignItemsAtEnd={!isReadOnly}
      maintainScrollAtEnd={!isReadOnly}
      style={styles.list}
      testID="tape"
      // On the web the list is a plain element, which ignores testID.
      data-testid="tape"
    />
  );
});
