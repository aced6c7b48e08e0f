import type { ScreenRow } from "@paper-tape/common/share/screen";
import { type FC, memo } from "react";
import { Text as PlainText, View } from "react-native";

import { t } from "@/translations/t";

import { useRowStyles } from "../styles/useRowStyles";

/** An edit changes the result of every row below it, and nothing else of them. */
const Text = memo(PlainText);

/** A figure longer than this shrinks, before it has to wrap. */
const LONG_FIGURE = 20;

/** For a carried line whose source has changed. */
export const sourceHintOf = ({
  sourceNumber,
  sourceResult,
}: ScreenRow): string =>
  sourceNumber > 0
    ? t("tape.sourceChanged", {
        number: String(sourceNumber),
        result: sourceResult,
      })
    : "";

type RowFaceProps = { row: ScreenRow };

export const RowFace: FC<RowFaceProps> = ({ row }) => {
  const styles = useRowStyles();

  return (
    <>
      <View style={styles.figures}>
        <Text style={styles.operator}>{row.operator}</Text>
        {row.label !== "" && <Text style={styles.label}>{row.label}</Text>}
        <Text
          style={
            row.operand.length > LONG_FIGURE
              ? [styles.operand, styles.longFigure]
              : styles.operand
          }
          testID="row-operand"
        >
          {row.operand}
        </Text>
        {row.amount !== "" && <Text style={styles.amount}>({row.amount})</Text>}
        <Text
          style={[
            styles.result,
            row.kind === "total" && styles.totalResult,
            row.result.length > LONG_FIGURE && styles.longFigure,
            row.isAlarming && styles.alarming,
          ]}
          testID="row-result"
        >
          {row.result}
        </Text>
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
};
