import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import { isTotalRow } from "@paper-tape/common/share/receiptLayout";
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
  format: NumberFormat;
  styles: ReceiptStyles;
};

export const ReceiptRow: FC<ReceiptRowProps> = ({ row, format, styles }) => (
  <View
    style={[
      styles.row,
      isTotalRow(row) && styles.totalRow,
      row.highlight && styles[row.highlight],
    ]}
    testID="receipt-row"
  >
    <View style={styles.line}>
      <PrintedText style={styles.operator}>{row.operator}</PrintedText>
      {row.label !== "" ? (
        <PrintedText style={styles.label}>{row.label}</PrintedText>
      ) : (
        <PrintedText style={styles.operand}>
          {figureText(row.operand, format)}
          {row.amount !== "" && (
            <Text style={styles.amount}>
              {` (${figureText(row.amount, format)})`}
            </Text>
          )}
        </PrintedText>
      )}
      <PrintedText
        style={[
          styles.result,
          isTotalRow(row) && styles.total,
          row.isAlarming && styles.alarming,
        ]}
      >
        {figureText(row.result, format)}
      </PrintedText>
    </View>
    {row.reason !== "" && (
      <PrintedText style={[styles.note, styles.alarming]}>
        {row.reason}
      </PrintedText>
    )}
    {row.comment !== "" && (
      <PrintedText style={styles.note}>{row.comment}</PrintedText>
    )}
  </View>
);
