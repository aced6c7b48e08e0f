import { CENTRED_COLUMN } from "@/components/styles/centredColumn";
import { LAYOUT_BOUNDARY } from "@/components/styles/layoutBoundary";
import { createStyleHook } from "@/context/createStyleHook";
import { FONTS } from "@/context/fonts";

const EDGE = 10;
/** Seven keys of 44 px, with their gaps. */
const NARROWEST_LANDSCAPE_PANEL = 366;

export const useCalculatorStyles = createStyleHook(
  ({ colors }, { insets, isLandscape, isTablet, scaled }) => {
    const figure = {
      fontVariant: ["tabular-nums" as const],
      color: colors.text,
    };
    return {
      calculator: { flex: 1, flexDirection: isLandscape ? "row" : "column" },
      readOnly: { ...CENTRED_COLUMN, flex: 1 },
      tapeSide: {
        flex: 1,
        // Beside the wash, the shapes behind the screen would end in a cut edge.
        backgroundColor: isLandscape ? colors.page : undefined,
        paddingBottom: isLandscape ? Math.max(insets.bottom, EDGE) : 0,
      },
      paper: {
        flex: 1,
        marginHorizontal: EDGE,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.paper,
        overflow: "hidden",
      },
      list: LAYOUT_BOUNDARY,
      hintSlot: {
        position: "absolute",
        inset: 0,
        justifyContent: "center",
        padding: 12,
        pointerEvents: "none",
      },
      hint: {
        textAlign: "center",
        fontFamily: FONTS.regular,
        fontSize: scaled(13),
        color: colors.muted,
      },
      panel: {
        gap: isLandscape ? 6 : 8,
        padding: isLandscape && !isTablet ? 8 : EDGE,
        paddingBottom: Math.max(insets.bottom, isLandscape ? 8 : EDGE),
        ...(isLandscape && {
          width: "58%",
          minWidth: NARROWEST_LANDSCAPE_PANEL,
          maxWidth: 760,
          justifyContent: "flex-end",
        }),
      },
      edgedPanel: isLandscape ? {} : { marginTop: 8 },
      wash: { position: "absolute", inset: 0 },
      fade: {
        position: "absolute",
        top: 0,
        left: 0,
        ...(isLandscape
          ? { bottom: 0, width: 120 }
          : { right: 0, height: 150 }),
      },
      display: {
        minHeight: scaled(isLandscape ? 52 : 68),
        paddingHorizontal: 14,
        paddingVertical: 4,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        columnGap: 12,
        borderRadius: 12,
        backgroundColor: colors.card,
        boxShadow: "0 1px 3px #0f172a1f",
      },
      summary: { maxWidth: "100%" },
      caption: {
        fontFamily: FONTS.regular,
        fontSize: scaled(12),
        color: colors.muted,
      },
      memory: {
        fontFamily: FONTS.bold,
        fontSize: scaled(12),
        color: colors.primary,
      },
      subtotal: { ...figure, fontFamily: FONTS.semibold, fontSize: scaled(17) },
      unrounded: {
        ...figure,
        fontFamily: FONTS.regular,
        fontSize: scaled(11),
        color: colors.muted,
      },
      entry: {
        ...figure,
        flexGrow: 1,
        maxWidth: "100%",
        textAlign: "right",
        fontFamily: FONTS.bold,
        fontSize: scaled(32),
      },
      longEntry: { fontSize: scaled(22) },
      veryLongEntry: { fontSize: scaled(17) },
      alarming: { color: colors.negative },
    };
  },
);
