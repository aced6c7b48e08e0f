import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { formatTyped } from "@paper-tape/common/format/formatNumber";
import { rowCountOf } from "@paper-tape/common/tape/state";
import { memo, useCallback, useMemo, useRef } from "react";
import { Text, View } from "react-native";

import { t } from "@/translations/t";

import { useFollowDraft } from "../hooks/useFollowDraft";
import { useTape, useTapeValue } from "../hooks/useTape";
import { useCalculatorStyles } from "../styles/useCalculatorStyles";
import { ROW_HEIGHT } from "../styles/useRowStyles";
import { TapeRow } from "./TapeRow";

type TapeListProps = { onMenu: (index: number) => void };

/** Knows only how many rows there are. Each row reads its own line. */
export const TapeList = memo(function TapeList({ onMenu }: TapeListProps) {
  const styles = useCalculatorStyles();
  const { format, isReadOnly } = useTape();
  const count = useTapeValue(rowCountOf);
  const list = useRef<LegendListRef>(null);

  const indexes = useMemo(
    () => Array.from({ length: count }, (_, index) => index),
    [count],
  );
  const renderRow = useCallback(
    ({ item }: { item: number }) => <TapeRow index={item} onMenu={onMenu} />,
    [onMenu],
  );

  useFollowDraft(list);

  return (
    <View style={styles.paper}>
      <LegendList
        ref={list}
        data={indexes}
        keyExtractor={String}
        renderItem={renderRow}
        estimatedItemSize={ROW_HEIGHT}
        recycleItems={false}
        initialScrollAtEnd={!isReadOnly}
        alignItemsAtEnd={!isReadOnly}
        maintainScrollAtEnd={!isReadOnly}
        style={styles.list}
        testID="tape"
      />
      {count === 0 && !isReadOnly && (
        <View style={styles.hintSlot}>
          <Text style={styles.hint}>
            {t("tape.hint", {
              first: formatTyped("12.50", format),
              second: formatTyped("3.20", format),
            })}
          </Text>
        </View>
      )}
    </View>
  );
});
