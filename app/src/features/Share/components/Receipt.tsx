import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import { dateText } from "@paper-tape/common/share/html";
import { RECEIPT } from "@paper-tape/common/share/receiptLayout";
import type { ReceiptPage } from "@paper-tape/common/share/receiptPages";
import { memo } from "react";
import { View } from "react-native";

import { lineCountText } from "@/features/Sheets/services/lineCountText";
import type { Sheet } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

import { placeText } from "../services/wording";
import { receiptStyles, TOOTH_WIDTH } from "../styles/receiptStyles";
import { PrintedText, ReceiptRow } from "./ReceiptRow";

type ReceiptProps = {
  sheet: Sheet;
  format: NumberFormat;
  page: ReceiptPage;
  index: number;
  total: number;
};

/** One image. `RECEIPT.frameHeight` allows for all that is not a row or the name. */
export const Receipt = memo(function Receipt(props: ReceiptProps) {
  const { sheet, format, page, index, total } = props;
  const styles = receiptStyles(page, total === 1);
  const teeth = Math.round((page.width - 2 * RECEIPT.margin) / TOOTH_WIDTH);
  const lines =
    total === 1
      ? lineCountText(page.lastLine, format)
      : t("share.image.lines", {
          first: String(page.firstLine),
          last: String(page.lastLine),
        });

  return (
    <View style={styles.desk}>
      <View style={styles.paper}>
        <View style={styles.header}>
          <PrintedText style={styles.title}>{sheet.name}</PrintedText>
          <View style={styles.ends}>
            <PrintedText style={styles.smallPrint}>
              {`${dateText(sheet.updatedAt)} · ${lines}`}
            </PrintedText>
            {total > 1 && (
              <PrintedText style={[styles.smallPrint, styles.accent]}>
                {placeText(index, total)}
              </PrintedText>
            )}
          </View>
        </View>
        {page.rows.map((row, key) => (
          <ReceiptRow key={key} row={row} columns={page} styles={styles} />
        ))}
        {page.rows.length === 0 && (
          <PrintedText style={[styles.smallPrint, styles.row]}>
            {t("share.image.empty")}
          </PrintedText>
        )}
        <View style={[styles.footer, styles.ends]}>
          <PrintedText style={[styles.smallPrint, styles.accent]}>
            {t("general.appName")}
          </PrintedText>
          {index + 1 < total && (
            <PrintedText style={styles.smallPrint}>
              {t("share.image.continued", { number: String(index + 2) })}
            </PrintedText>
          )}
        </View>
      </View>
      <View style={styles.tornEdge}>
        <View style={styles.teeth}>
          {Array.from({ length: teeth }, (_, key) => (
            <View key={key} style={styles.tooth} />
          ))}
        </View>
      </View>
    </View>
  );
});
