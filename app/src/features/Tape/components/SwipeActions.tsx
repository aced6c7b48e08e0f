import type { FC } from "react";
import { Pressable, Text } from "react-native";
import { Icon } from "react-native-paper";

import { useLook } from "@/context/ThemeContext";
import { t } from "@/translations/t";

import {
  COMMAND_ICONS,
  COPY_COMMANDS,
  type InstantCommand,
} from "../services/rowCommands";
import { useRowStyles } from "../styles/useRowStyles";

const COMMANDS = [...COPY_COMMANDS, "duplicate", "delete"] as const;

type SwipeActionsProps = { onCommand: (command: InstantCommand) => void };

export const SwipeActions: FC<SwipeActionsProps> = ({ onCommand }) => {
  const styles = useRowStyles();
  const { colors } = useLook();

  return COMMANDS.map((command) => (
    <Pressable
      key={command}
      role="button"
      aria-label={t(`tape.actions.${command}`)}
      onPress={() => onCommand(command)}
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
