import { type ScreenRow, screenRows } from "@paper-tape/common/share/screen";
import { rowText } from "@paper-tape/common/share/text";
import { ERROR } from "@paper-tape/common/tape/value";
import { type FC, useMemo } from "react";
import { Pressable, View } from "react-native";

import { rightClickProps } from "@/device/rightClick";
import { t } from "@/translations/t";

import { useRowIndex } from "../hooks/useRowIndex";
import { useTape, useTapeValue } from "../hooks/useTape";
import { useRowStyles } from "../styles/useRowStyles";
import { RowFace, sourceHintOf } from "./RowFace";
import { UpdateButton } from "./UpdateButton";

const GIVES = t("tape.gives");
const SPOKEN_ACTIONS = [{ name: "longpress", label: t("tape.actions.more") }];

const spokenLabel = (row: ScreenRow, name: string): string =>
  [
    name,
    rowText({ ...row, highlight: undefined }).replace("→", GIVES),
    sourceHintOf(row),
    row.highlight &&
      t("tape.highlighted", { colour: t(`tape.highlights.${row.highlight}`) }),
  ]
    .filter(Boolean)
    .join(", ");

type RowBodyProps = { isSwiped: boolean; onMenu: (index: number) => void };

/** The one part of a row that follows the tape, so a digit redraws no more. */
export const RowBody: FC<RowBodyProps> = ({ isSwiped, onMenu }) => {
  const styles = useRowStyles();
  const index = useRowIndex();
  const { dispatch, format, isReadOnly } = useTape();
  const row = useTapeValue(
    (state) => screenRows(state, format, index, index + 1)[0],
  );

  const name = useMemo(
    () => t("tape.line", { number: String(index + 1) }),
    [index],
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
        aria-label={spokenLabel(row, name)}
        accessibilityActions={SPOKEN_ACTIONS}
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
