import type { TextStyle } from "react-native";

import { createStyleHook } from "@/context/createStyleHook";
import { FONTS } from "@/context/fonts";

export const ROW_HEIGHT = 44;
export const SWIPE_WIDTH = 264;
/** Below this width the keys leave the tape less than 270 px. */
const NARROW_LANDSCAPE = 640;

export const useRowStyles = createStyleHook(
  ({ colors }, { scaled, fontScale, isLandscape, width }) => {
    const isCramped = isLandscape && width < NARROW_LANDSCAPE;
    const gutter = scaled(24) * fontScale;
    const updateWidth = scaled(76) * fontScale;
    const figure = {
      // Spares a browser a paint layer for each figure.
      position: "static",
      maxWidth: "100%",
      textAlign: "right",
      fontFamily: FONTS.regular,
      fontVariant: ["tabular-nums" as const],
    } satisfies TextStyle;
    const smallPrint = {
      fontFamily: FONTS.regular,
      fontSize: scaled(13),
      color: colors.muted,
    };
    return {
      row: {
        minHeight: scaled(ROW_HEIGHT),
        justifyContent: "center",
        paddingHorizontal: 14,
        paddingVertical: 5,
        backgroundColor: colors.paper,
      },
      yellow: { backgroundColor: colors.highlights.yellow },
      green: { backgroundColor: colors.highlights.green },
      red: { backgroundColor: colors.highlights.red },
      blue: { backgroundColor: colors.highlights.blue },
      pressed: { backgroundColor: colors.card },
      totalRow: { borderTopWidth: 1, borderTopColor: colors.text },
      editMark: {
        position: "absolute",
        inset: 1,
        borderWidth: 2,
        borderRadius: 10,
        borderColor: colors.primary,
        pointerEvents: "none",
      },
      operator: {
        position: "absolute",
        left: 0,
        top: 0,
        fontFamily: FONTS.semibold,
        fontSize: scaled(isCramped ? 15 : 18),
        color: colors.primary,
      },
      // Figures that don't fit side by side go under each other, whole.
      figures: {
        paddingLeft: gutter,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "flex-end",
        columnGap: 6,
      },
      label: { ...smallPrint, flexGrow: 1 },
      operand: {
        ...figure,
        fontSize: scaled(isCramped ? 15 : 18),
        color: colors.text,
      },
      amount: { ...figure, fontSize: scaled(13), color: colors.muted },
      result: {
        ...figure,
        minWidth: "36%",
        paddingLeft: 6,
        fontSize: scaled(15),
        color: colors.muted,
      },
      totalResult: {
        fontFamily: FONTS.bold,
        fontSize: scaled(isCramped ? 15 : 19),
        color: colors.text,
      },
      longFigure: { fontSize: scaled(14) },
      alarming: { color: colors.negative },
      note: { ...smallPrint, marginLeft: gutter },
      actsOn: { ...smallPrint, textAlign: "right", marginRight: "36%" },
      sourceHint: {
        paddingTop: 12,
        paddingBottom: 8,
        marginRight: updateWidth,
      },
      update: {
        position: "absolute",
        right: 0,
        bottom: 0,
        width: updateWidth,
        minHeight: 44,
        paddingRight: 14,
        alignItems: "flex-end",
        justifyContent: "center",
      },
      updateLabel: {
        fontFamily: FONTS.semibold,
        fontSize: scaled(14),
        color: colors.primary,
      },
      swipeActions: {
        position: "absolute",
        top: 0,
        right: 0,
        bottom: 0,
        flexDirection: "row",
        width: scaled(SWIPE_WIDTH),
        maxWidth: "86%",
      },
      swipeAction: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.primary,
      },
      swipeDelete: { backgroundColor: colors.negative },
      pushed: { transform: [{ scale: 0.94 }] },
      swipeLabel: {
        fontFamily: FONTS.semibold,
        fontSize: scaled(10),
        color: colors.onPrimary,
        textAlign: "center",
      },
    };
  },
);
