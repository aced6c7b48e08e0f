import { readoutOf } from "@paper-tape/common/share/screen";
import { type FC, memo, useMemo } from "react";
import { Pressable, Text, View } from "react-native";

import { rightClickProps } from "@/device/rightClick";
import { useMemory } from "@/state/memory";
import { t } from "@/translations/t";

import { useTape, useTapeValue } from "../hooks/useTape";
import { useCalculatorStyles } from "../styles/useCalculatorStyles";

const SPOKEN_ACTIONS = [{ name: "activate", label: t("tape.actions.paste") }];
const LONG_ENTRY = 11;
const VERY_LONG_ENTRY = 22;
const LARGEST_SCALE = 1.5;

type CaptionProps = { text: string; hasMemory: boolean };

const Caption = memo(function Caption({ text, hasMemory }: CaptionProps) {
  const styles = useCalculatorStyles();

  return (
    <Text maxFontSizeMultiplier={LARGEST_SCALE} style={styles.caption}>
      {text}
      {"  "}
      {hasMemory && (
        <Text style={styles.memory} testID="memory">
          {t("tape.memory")}
        </Text>
      )}
    </Text>
  );
});

type DisplayProps = { onMenu: () => void };

export const Display: FC<DisplayProps> = ({ onMenu }) => {
  const styles = useCalculatorStyles();
  const { format } = useTape();
  const readout = useTapeValue((state) => readoutOf(state, format));
  const hasMemory = useMemory((state) => state.value !== "0");

  const { entry, subtotal, editedNumber, unrounded, isAlarming } = readout;
  const caption = useMemo(
    () =>
      editedNumber
        ? t(`tape.editing.${readout.caption}`, { number: String(editedNumber) })
        : t(`tape.${readout.caption}`),
    [editedNumber, readout.caption],
  );
  const label = `${entry}. ${caption} ${subtotal}${hasMemory ? `. ${t("tape.memoryLabel")}` : ""}`;

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={onMenu}
      onLongPress={onMenu}
      style={styles.display}
      {...rightClickProps(onMenu)}
    >
      <View style={styles.summary}>
        <Caption text={caption} hasMemory={hasMemory} />
        <Text
          maxFontSizeMultiplier={LARGEST_SCALE}
          style={[styles.subtotal, isAlarming && styles.alarming]}
          testID="subtotal"
        >
          {subtotal}
        </Text>
        {unrounded !== "" && (
          <Text
            maxFontSizeMultiplier={LARGEST_SCALE}
            style={styles.unrounded}
            testID="unrounded"
          >
            {unrounded}
          </Text>
        )}
      </View>
      <Text
        maxFontSizeMultiplier={LARGEST_SCALE}
        style={[
          styles.entry,
          entry.length > LONG_ENTRY && styles.longEntry,
          entry.length > VERY_LONG_ENTRY && styles.veryLongEntry,
          isAlarming && entry === subtotal && styles.alarming,
        ]}
        testID="display"
      >
        {entry}
      </Text>
    </Pressable>
  );
};
