import { RECEIPT } from "@paper-tape/common/share/receiptLayout";
import type { ReceiptPage } from "@paper-tape/common/share/receiptPages";
import { StyleSheet, type TextStyle } from "react-native";

import { FONTS } from "@/context/fonts";
import { LIGHT } from "@/context/look/palette";

export const TOOTH_WIDTH = 24;

const ROW_INSET = 12;

/** `unit` is the layout length of one pixel of the design. Always dark on white. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred, as in every style sheet
export const receiptStyles = (page: ReceiptPage, unit: number) => {
  const px = (pixels: number): number => pixels * unit;
  const text = (font: { size: number; height: number }): TextStyle => ({
    fontFamily: FONTS.regular,
    fontSize: px(font.size),
    lineHeight: px(font.height),
    color: LIGHT.text,
  });
  const figure: TextStyle = {
    ...text(RECEIPT.figure),
    textAlign: "right",
    fontVariant: ["tabular-nums"],
  };
  const smallPrint = { ...text(RECEIPT.note), color: LIGHT.muted };
  const toothSide = px(TOOTH_WIDTH / Math.SQRT2);

  return StyleSheet.create({
    desk: {
      width: px(page.width),
      padding: px(RECEIPT.margin),
      backgroundColor: LIGHT.shape,
    },
    paper: {
      paddingHorizontal: px(RECEIPT.padding - ROW_INSET),
      borderTopWidth: px(8),
      borderTopColor: LIGHT.primary,
      backgroundColor: LIGHT.paper,
    },
    header: {
      paddingTop: px(32),
      paddingBottom: px(24),
      paddingHorizontal: px(ROW_INSET),
    },
    title: { ...text(RECEIPT.title), fontFamily: FONTS.bold },
    ends: { flexDirection: "row", justifyContent: "space-between" },
    smallPrint,
    accent: { fontFamily: FONTS.semibold, color: LIGHT.primary },
    footer: {
      marginTop: px(24),
      marginHorizontal: px(ROW_INSET),
      paddingVertical: px(16),
      borderTopWidth: px(RECEIPT.rule),
      borderTopColor: LIGHT.border,
    },
    tornEdge: { height: px(TOOTH_WIDTH / 2), overflow: "hidden" },
    teeth: {
      marginTop: -toothSide / 2,
      flexDirection: "row",
      justifyContent: "space-around",
    },
    tooth: {
      width: toothSide,
      height: toothSide,
      backgroundColor: LIGHT.paper,
      transform: [{ rotate: "45deg" }],
    },
    row: { paddingHorizontal: px(ROW_INSET) },
    totalRow: { borderTopWidth: px(RECEIPT.rule), borderTopColor: LIGHT.text },
    yellow: { backgroundColor: LIGHT.highlights.yellow },
    green: { backgroundColor: LIGHT.highlights.green },
    red: { backgroundColor: LIGHT.highlights.red },
    blue: { backgroundColor: LIGHT.highlights.blue },
    line: { flexDirection: "row", alignItems: "center" },
    operator: {
      ...text(RECEIPT.figure),
      width: px(RECEIPT.operatorWidth),
      fontFamily: FONTS.semibold,
      color: LIGHT.primary,
    },
    label: { ...smallPrint, flex: 1 },
    operand: { ...figure, flex: 1 },
    amount: { fontSize: px(RECEIPT.note.size), color: LIGHT.muted },
    result: {
      ...figure,
      width: px(page.resultWidth),
      marginLeft: px(RECEIPT.columnGap),
      color: LIGHT.muted,
    },
    total: { ...text(RECEIPT.total), fontFamily: FONTS.bold },
    alarming: { color: LIGHT.negative },
    note: {
      ...smallPrint,
      marginLeft: px(RECEIPT.operatorWidth),
      marginBottom: px(RECEIPT.noteGap),
    },
  });
};

export type ReceiptStyles = ReturnType<typeof receiptStyles>;
