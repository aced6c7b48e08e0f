import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import {
  isCommentBeside,
  isTotalRow,
  type ReceiptColumns,
} from "@paper-tape/common/share/receiptLayout";
import type { DisplayRow } from "@paper-tape/common/share/rows";
import type { FC } from "react";
import { Text, type TextProps, View } from "react-native";

import { figureText } from "../services/wording";
import type { ReceiptStyles } from "../styles/receiptStyles";

/** An image is the same whatever text size its sender reads at. */
export const PrintedText: FC<TextProps> = (props) => (
  <Text allowFontScaling={false} {...props} />
);

type ReceiptRowProps = {
  row: DisplayRow;
  columns: ReceiptColumns;
  format: NumberFormat;
  styles: ReceiptStyles;
};

export const ReceiptRow: FC<ReceiptRowProps> = ({
  row,
  columns,
  format,
  styles,
}) => {
  const isBeside = isCommentBeside(row, columns);

  return (
    <View
      style={[
        styles.row,
        row.kind === "start" && styles.startRow,
        isTotalRow(row) && styles.totalRow,
        row.highlight && styles[row.highlight],
      ]}
      testID="receipt-row"
    >
      <View style={styles.line}>
        <PrintedText style={styles.item}>
          {isBeside ? row.comment : row.label}
        </PrintedText>
        <PrintedText style={styles.operand} testID="receipt-operand">
          <Text style={styles.accent}>{row.operator}</Text>
          {row.operand !== "" && ` ${figureText(row.operand, format)}`}
          {row.amount !== "" && (
            <Text style={styles.smallPrint}>
              {` (${figureText(row.amount, format)})`}
            </Text>
          )}
        </PrintedText>
        <PrintedText
          style={[
            styles.result,
            isTotalRow(row) && styles.total,
            row.isAlarming && styles.alarming,
          ]}
          testID="receipt-result"
        >
          {figureText(row.result, format)}
        </PrintedText>
      </View>
      {row.reason !== "" && (
        <PrintedText style={[styles.note, styles.alarming]}>
          {row.reason}
        </PrintedText>
      )}
      {!isBeside && row.comment !== "" && (
        <PrintedText style={styles.note}>{row.comment}</PrintedText>
      )}
    </View>
  );
};
