import type { ScreenRow } from "@paper-tape/common/share/screen";
import { memo } from "react";
import { Text, View } from "react-native";

import { t } from "@/translations/t";

import { LONG_FIGURE, useRowStyles } from "../styles/useRowStyles";
import { RowResult } from "./RowResult";

export type RowParts = Omit<ScreenRow, "result" | "isAlarming">;

/** For a carried line whose source has changed. */
export const sourceHintOf = ({
  sourceNumber,
  sourceResult,
}: RowParts): string =>
  sourceNumber > 0
    ? t("tape.sourceChanged", {
        number: String(sourceNumber),
        result: sourceResult,
      })
    : "";

export const RowFace = memo(function RowFace(row: RowParts) {
  const styles = useRowStyles();

  return (
    <>
      <View style={styles.figures}>
        <Text style={styles.operator}>{row.operator}</Text>
        {row.label !== "" && <Text style={styles.label}>{row.label}</Text>}
        <Text
          style={[
            styles.operand,
            row.operand.length > LONG_FIGURE && styles.longFigure,
          ]}
          testID="row-operand"
        >
          {row.operand}
        </Text>
        {row.amount !== "" && <Text style={styles.amount}>({row.amount})</Text>}
        <RowResult isTotal={row.kind === "total"} />
      </View>
      {row.actsOn !== "" && <Text style={styles.actsOn}>{row.actsOn}</Text>}
      {row.reason !== "" && (
        <Text style={[styles.note, styles.alarming]}>{row.reason}</Text>
      )}
      {row.comment !== "" && <Text style={styles.note}>{row.comment}</Text>}
      {row.sourceNumber > 0 && (
        <Text style={[styles.note, styles.sourceHint]}>
          {sourceHintOf(row)}
        </Text>
      )}
      {row.isEditing && <View style={styles.editMark} />}
    </>
  );
});
