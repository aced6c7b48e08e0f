import { type ScreenRow, screenRows } from "@paper-tape/common/share/screen";
import { rowText } from "@paper-tape/common/share/text";
import { ERROR } from "@paper-tape/common/tape/value";
import { type FC, memo, useEffect, useRef, useState } from "react";
import { Pressable, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { rightClickProps } from "@/device/rightClick";
import { t } from "@/translations/t";

import { useTape, useTapeValue } from "../hooks/useTape";
import { runRowCommand } from "../services/rowCommands";
import { useRowStyles } from "../styles/useRowStyles";
import { RowFace, sourceHintOf } from "./RowFace";
import { SwipeActions } from "./SwipeActions";
import { UpdateButton } from "./UpdateButton";

const spokenLabel = (row: ScreenRow, number: number): string =>
  [
    t("tape.line", { number: String(number) }),
    rowText({ ...row, highlight: undefined }).replace("→", t("tape.gives")),
    sourceHintOf(row),
    row.highlight &&
      t("tape.highlighted", { colour: t(`tape.highlights.${row.highlight}`) }),
  ]
    .filter(Boolean)
    .join(", ");

type RowProps = { index: number; onMenu: (index: number) => void };

type RowBodyProps = RowProps & { isSwiped: boolean };

/** The one part of a row that follows the tape, so a digit redraws no more. */
const RowBody: FC<RowBodyProps> = ({ index, isSwiped, onMenu }) => {
  const styles = useRowStyles();
  const { dispatch, format, isReadOnly } = useTape();
  const row = useTapeValue(
    (state) => screenRows(state, format, index, index + 1)[0],
  );

  // The list lets go of a deleted last row a moment after the tape does.
  if (!row) return null;

  // A mouse swipe ends in a click, and a slow one in a long press.
  const handleMenu = (): void => {
    if (!isSwiped) onMenu(index);
  };
  const handlePress = (): void => {
    if (row.kind === "total" || isReadOnly) handleMenu();
    else if (!isSwiped) dispatch({ type: "tap", index });
  };

  return (
    <View testID={`row-${index + 1}`}>
      <Pressable
        role="button"
        aria-label={spokenLabel(row, index + 1)}
        accessibilityActions={[
          { name: "longpress", label: t("tape.actions.more") },
        ]}
        onAccessibilityAction={handleMenu}
        onPress={handlePress}
        onLongPress={handleMenu}
        style={({ pressed }) => [
          styles.row,
          row.kind === "total" && styles.totalRow,
          row.highlight && styles[row.highlight],
          pressed && styles.pressed,
        ]}
        {...rightClickProps(handleMenu)}
      >
        <RowFace row={row} />
      </Pressable>
      {row.sourceNumber > 0 && row.sourceResult !== ERROR && !isReadOnly && (
        <UpdateButton index={index} />
      )}
    </View>
  );
};

export const TapeRow = memo(function TapeRow({ index, onMenu }: RowProps) {
  const styles = useRowStyles();
  const control = useTape();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedIndex, setSwipedIndex] = useState<number | null>(null);
  const isSwiped = swipedIndex === index;

  // Open actions must never come to stand beside another line, whether the
  // tape changes or the list reuses this row.
  useEffect(() => {
    if (!isSwiped) return;
    const row = swipeable.current;
    const unsubscribe = control.store.subscribe(() => setSwipedIndex(null));
    return () => {
      unsubscribe();
      row?.reset();
      setSwipedIndex(null);
    };
  }, [isSwiped, control]);

  return (
    <Swipeable
      ref={swipeable}
      enabled={!control.isReadOnly}
      overshootRight={false}
      rightThreshold={40}
      onSwipeableOpenStartDrag={() => setSwipedIndex(index)}
      onSwipeableClose={() => setSwipedIndex(null)}
      renderRightActions={() => (
        <View style={styles.swipeActions}>
          {isSwiped && (
            <SwipeActions
              onCommand={(command) => {
                swipeable.current?.close();
                runRowCommand(control, command, index);
              }}
            />
          )}
        </View>
      )}
    >
      <RowBody index={index} isSwiped={isSwiped} onMenu={onMenu} />
    </Swipeable>
  );
});
