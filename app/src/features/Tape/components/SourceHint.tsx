import { ERROR } from "@paper-tape/common/tape/value";
import type { FC } from "react";
import { Pressable, Text } from "react-native";

import { t } from "@/translations/t";

import { useTape } from "../hooks/useTape";
import { useRowStyles } from "../styles/useRowStyles";

type SourceHintProps = { index: number; number: number; result: string };

/** Under a carried line whose source has changed. */
export const SourceHint: FC<SourceHintProps> = ({ index, number, result }) => {
  const styles = useRowStyles();
  const { dispatch, isReadOnly } = useTape();
  const canUpdate = !isReadOnly && result !== ERROR;

  return (
    <Pressable
      role={canUpdate ? "button" : undefined}
      disabled={!canUpdate}
      onPress={() => dispatch({ type: "update", index })}
      style={({ pressed }) => [
        styles.sourceHint,
        pressed && styles.swipePressed,
      ]}
      testID="row-update"
    >
      <Text style={styles.sourceText}>
        {t("tape.sourceChanged", { number: String(number), result })}
      </Text>
      {canUpdate && (
        <Text style={styles.sourceAction}>{t("tape.actions.update")}</Text>
      )}
    </Pressable>
  );
};
