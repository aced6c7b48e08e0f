import { glyphOfKey, roleOfKey } from "@paper-tape/common/tape/keypad";
import { memo } from "react";
import { Text, View } from "react-native";

import { Wash } from "@/components/Wash";
import { type Look, resolveLook } from "@/context/look/look";
import { useLook } from "@/context/LookContext";
import type { LookChoice } from "@/state/settings";

import { previewStylesOf } from "../styles/previewStyles";

const KEY_ROWS = [
  ["7", "8", "plus"],
  ["4", "5", "equals"],
] as const;

/** Locked looks are previewed as they would be with Pro. */
const usePreviewLook = (choice: LookChoice): Look =>
  resolveLook(choice, true, useLook().isDark);

export const SkinPreview = memo(function SkinPreview(choice: LookChoice) {
  const look = usePreviewLook(choice);
  const styles = previewStylesOf(look);

  return (
    <Wash look={look} style={styles.keypad}>
      {KEY_ROWS.map((row) => (
        <View key={row[0]} style={styles.keyRow}>
          {row.map((key) => (
            <View key={key} style={styles[roleOfKey(key)]}>
              <Text
                allowFontScaling={false}
                style={styles[`${roleOfKey(key)}Label`]}
              >
                {glyphOfKey(key)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Wash>
  );
});

/** A sheet's card on the page, above a strip of the keypad. */
export const ThemePreview = memo(function ThemePreview(choice: LookChoice) {
  const look = usePreviewLook(choice);
  const styles = previewStylesOf(look);

  return (
    <View style={styles.page}>
      <View style={styles.card}>
        <View style={styles.cardLine} />
      </View>
      <Wash look={look} style={styles.strip} />
    </View>
  );
});

export const AccentPreview = memo(function AccentPreview(choice: LookChoice) {
  return <View style={previewStylesOf(usePreviewLook(choice)).swatch} />;
});
