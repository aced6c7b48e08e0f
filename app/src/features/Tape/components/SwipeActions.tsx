import { type FC, useEffect, useState } from "react";
import { Pressable, Text } from "react-native";
import { Icon } from "react-native-paper";

import { useLook } from "@/context/LookContext";
import { t } from "@/translations/t";

import { useRowIndex } from "../hooks/useRowIndex";
import { useTape } from "../hooks/useTape";
import {
  COMMAND_ICONS,
  COPY_COMMANDS,
  type InstantCommand,
  runRowCommand,
} from "../services/rowCommands";
import { useRowStyles } from "../styles/useRowStyles";

const COMMANDS = [...COPY_COMMANDS, "duplicate", "delete"] as const;

type SwipeActionsProps = { onClose: () => void };

export const SwipeActions: FC<SwipeActionsProps> = ({ onClose }) => {
  const styles = useRowStyles();
  const { colors } = useLook();
  const control = useTape();
  const index = useRowIndex();
  const [swipedIndex] = useState(index);

  const handleCommand = (command: InstantCommand): void => {
    onClose();
    runRowCommand(control, command, swipedIndex);
  };

  // Open actions must never come to stand beside another line, whether the
  // tape changes or the list reuses this row.
  useEffect(() => control.store.subscribe(onClose), [control, onClose]);
  useEffect(() => {
    if (index !== swipedIndex) onClose();
  }, [index, swipedIndex, onClose]);

  return COMMANDS.map((command) => (
    <Pressable
      key={command}
      role="button"
      aria-label={t(`tape.actions.${command}`)}
      onPress={() => handleCommand(command)}
      style={({ pressed }) => [
        styles.swipeAction,
        command === "delete" && styles.swipeDelete,
        pressed && styles.pushed,
      ]}
      testID={`swipe-${command}`}
    >
      <Icon
        source={COMMAND_ICONS[command]}
        size={18}
        color={colors.onPrimary}
      />
      <Text allowFontScaling={false} style={styles.swipeLabel}>
        {t(`tape.actions.${command}`)}
      </Text>
    </Pressable>
  ));
};
