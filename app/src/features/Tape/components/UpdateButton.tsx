import type { FC } from "react";
import { Pressable, Text } from "react-native";

import { t } from "@/translations/t";

import { useRowIndex } from "../hooks/useRowIndex";
import { useTape } from "../hooks/useTape";
import { useRowStyles } from "../styles/useRowStyles";

/** Brings a carried line up to date with its source. */
export const UpdateButton: FC = () => {
  const styles = useRowStyles();
  const index = useRowIndex();
  const { dispatch } = useTape();

  return (
    <Pressable
      role="button"
      onPress={() => dispatch({ type: "update", index })}
      style={({ pressed }) => [styles.update, pressed && styles.pushed]}
      testID="row-update"
    >
      <Text style={styles.updateLabel}>{t("tape.actions.update")}</Text>
    </Pressable>
  );
};
