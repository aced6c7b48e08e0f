import { readoutOf } from "@paper-tape/common/share/screen";
import { type FC, memo } from "react";
import { Text, View } from "react-native";

import { t } from "@/translations/t";

import { useTapeValue } from "../hooks/useTape";
import { useCalculatorStyles } from "../styles/useCalculatorStyles";

const CAPTIONS = { subtotal: t("tape.subtotal"), total: t("tape.total") };
const LONG_ENTRY = 11;
const VERY_LONG_ENTRY = 22;
const LARGEST_SCALE = 1.5;

type CaptionProps = {
  kind: keyof typeof CAPTIONS;
  editedNumber: number;
  hasMemory: boolean;
};

const Caption = memo(function Caption({
  kind,
  editedNumber,
  hasMemory,
}: CaptionProps) {
  const styles = useCalculatorStyles();

  return (
    <Text maxFontSizeMultiplier={LARGEST_SCALE} style={styles.caption}>
      {editedNumber
        ? t(`tape.editing.${kind}`, { number: String(editedNumber) })
        : CAPTIONS[kind]}
      {"  "}
      {hasMemory && (
        <Text style={styles.memory} testID="memory">
          {t("tape.memory")}
        </Text>
      )}
    </Text>
  );
});

type ReadoutProps = { hasMemory: boolean };

export const Readout: FC<ReadoutProps> = ({ hasMemory }) => {
  const styles = useCalculatorStyles();
  const { entry, caption, subtotal, editedNumber, unrounded, isAlarming } =
    useTapeValue(readoutOf);

  return (
    <>
      <View style={styles.summary}>
        <Caption
          kind={caption}
          editedNumber={editedNumber}
          hasMemory={hasMemory}
        />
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
    </>
  );
};
