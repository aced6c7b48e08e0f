import {
  glyphOfKey,
  LANDSCAPE_KEYS,
  MAIN_KEYS,
} from "@paper-tape/common/tape/keypad";
import type { Key } from "@paper-tape/common/tape/keys";
import type { TapeState } from "@paper-tape/common/tape/state";
import { type FC, useMemo } from "react";
import { View } from "react-native";

import { useViewport } from "@/context/ViewportContext";
import { tapHaptic } from "@/device/haptics";
import { playKeySound } from "@/device/sound";
import { useSettings } from "@/state/settings";
import { t } from "@/translations/t";

import { useTape, useTapeValue } from "../hooks/useTape";
import { createRollover } from "../services/rollover";
import { useKeypadStyles } from "../styles/useKeypadStyles";
import { KeypadKey } from "./KeypadKey";

const isEditingLine = ({ draft }: TapeState): boolean => draft?.mode === "edit";

const giveFeedback = (): void => {
  const { sound, haptics } = useSettings.getState();
  // A device that can't click or buzz still counts.
  void Promise.allSettled([sound && playKeySound(), haptics && tapHaptic()]);
};

export const Keypad: FC = () => {
  const styles = useKeypadStyles();
  const { isLandscape } = useViewport();
  const { dispatch, format } = useTape();
  const isEditing = useTapeValue(isEditingLine);
  const angle = useSettings((state) => state.angle);

  const rollover = useMemo(
    () =>
      createRollover((key) => {
        dispatch({ type: "key", key });
        giveFeedback();
      }),
    [dispatch],
  );

  const faceOf = (
    key: Key,
  ): { label: string; glyph: string; icon?: string } => {
    const glyph = glyphOfKey(key, format.decimalSep);
    if (key === "angle")
      return { label: t(`tape.keys.${angle}`), glyph: angle };
    if (key === "back")
      return { label: t("tape.keys.back"), glyph, icon: "backspace-outline" };
    if (isEditing && key === "equals")
      return { label: t("tape.keys.confirm"), glyph: "✓" };
    if (isEditing && key === "clear")
      return { label: t("tape.keys.discard"), glyph: "✕" };
    return { label: t(`tape.keys.${key}`, key), glyph };
  };

  const renderRows = (rows: typeof MAIN_KEYS) =>
    rows.map((row) => (
      <View key={row[0]} style={styles.keyRow}>
        {row.map((key) => (
          <KeypadKey
            key={key}
            name={key}
            isSmall={rows === LANDSCAPE_KEYS}
            rollover={rollover}
            {...faceOf(key)}
          />
        ))}
      </View>
    ));

  return (
    <View style={styles.keypad}>
      {isLandscape && (
        <View style={styles.landscapeKeys}>{renderRows(LANDSCAPE_KEYS)}</View>
      )}
      <View style={styles.mainKeys}>{renderRows(MAIN_KEYS)}</View>
    </View>
  );
};
