import { ERROR } from "@paper-tape/common/tape/value";
import { memo } from "react";
import { Pressable, View } from "react-native";

import { rightClickProps } from "@/device/rightClick";
import { t } from "@/translations/t";

import { useRowIndex } from "../hooks/useRowIndex";
import { useTape } from "../hooks/useTape";
import { useRowStyles } from "../styles/useRowStyles";
import { RowFace, type RowParts } from "./RowFace";
import { UpdateButton } from "./UpdateButton";

const SPOKEN_ACTIONS = [{ name: "longpress", label: t("tape.actions.more") }];

export type RowControls = {
  isSwiped: boolean;
  onMenu: (index: number) => void;
};

type RowButtonProps = RowParts & RowControls & { spokenLabel: string };

export const RowButton = memo(function RowButton({
  spokenLabel,
  isSwiped,
  onMenu,
  ...row
}: RowButtonProps) {
  const styles = useRowStyles();
  const index = useRowIndex();
  const { dispatch, isReadOnly } = useTape();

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
        aria-label={spokenLabel}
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
        <RowFace {...row} />
      </Pressable>
      {row.sourceNumber > 0 && row.sourceResult !== ERROR && !isReadOnly && (
        <UpdateButton index={index} />
      )}
    </View>
  );
});
