import { roleOfKey } from "@paper-tape/common/tape/keypad";
import type { Key } from "@paper-tape/common/tape/keys";
import { memo } from "react";
import { Text } from "react-native";
import { Icon } from "react-native-paper";

import { KeyButton } from "@/device/KeyButton";

import type { Rollover } from "../services/rollover";
import { useKeypadStyles } from "../styles/useKeypadStyles";

type KeypadKeyProps = {
  name: Key;
  /** What a screen reader calls it. */
  label: string;
  glyph: string;
  /** Drawn in place of the glyph. */
  icon?: string;
  isSmall: boolean;
  rollover: Rollover;
};

export const KeypadKey = memo(function KeypadKey({
  name,
  label,
  glyph,
  icon,
  isSmall,
  rollover,
}: KeypadKeyProps) {
  const styles = useKeypadStyles();
  const role = roleOfKey(name);
  const labelStyle = styles[`${role}Label`];

  return (
    <KeyButton
      label={label}
      onHoldChange={(isHeld) => rollover.holdChange(name, isHeld)}
      onPress={() => rollover.press(name)}
      style={({ pressed }) => [
        styles.key,
        styles[role],
        pressed && styles[`${role}Pressed`],
      ]}
      testID={`key-${name}`}
    >
      {icon ? (
        <Icon
          source={icon}
          size={labelStyle.fontSize}
          color={labelStyle.color}
        />
      ) : (
        <Text
          maxFontSizeMultiplier={1.3}
          style={[labelStyle, isSmall && styles.smallLabel]}
        >
          {glyph}
        </Text>
      )}
    </KeyButton>
  );
});
