import { createStyleHook } from "@/context/createStyleHook";
import { FONTS } from "@/context/fonts";
import { CONTROL_RADIUS } from "@/context/libraryThemes";

import { LAYOUT_BOUNDARY } from "./layoutBoundary";

export const useScreenStyles = createStyleHook(
  ({ colors }, { insets, scaled }) => {
    const shape = {
      position: "absolute",
      width: scaled(320),
      height: scaled(220),
      borderRadius: scaled(80),
      backgroundColor: colors.shape,
      pointerEvents: "none",
    } as const;
    return {
      screen: {
        ...LAYOUT_BOUNDARY,
        backgroundColor: colors.page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      },
      shapes: {
        position: "absolute",
        inset: 0,
        overflow: "hidden",
        pointerEvents: "none",
      },
      topShape: {
        ...shape,
        top: -110,
        right: -70,
        transform: [{ rotate: "9deg" }],
      },
      bottomShape: {
        ...shape,
        bottom: -100,
        left: -80,
        transform: [{ rotate: "-7deg" }],
      },
      header: {
        minHeight: scaled(56),
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "center",
        alignItems: "center",
        justifyContent: "flex-end",
        paddingHorizontal: 4,
      },
      headerActions: { flexDirection: "row" },
      titleSlot: {
        flexGrow: 1,
        // With less room than this, the actions move to a second row.
        flexBasis: 72,
        minHeight: 44,
        justifyContent: "center",
        paddingHorizontal: 4,
      },
      firstTitleSlot: { paddingLeft: 14 },
      title: {
        fontFamily: FONTS.bold,
        fontSize: scaled(20),
        color: colors.text,
      },
      pressed: { borderRadius: 12, backgroundColor: colors.card },
      iconButton: {
        width: 44,
        height: 44,
        borderRadius: 22,
        alignItems: "center",
        justifyContent: "center",
      },
      iconPressed: { backgroundColor: colors.border },
      iconDisabled: { opacity: 0.38 },
      card: {
        padding: scaled(12),
        borderRadius: 16,
        borderWidth: 2,
        borderColor: colors.cardOutline,
        backgroundColor: colors.card,
        boxShadow: "0 2px 6px #0f172a1f",
      },
      messageCard: {
        alignItems: "center",
        alignSelf: "center",
        gap: 12,
        width: "92%",
        maxWidth: 480,
        marginVertical: 12,
        paddingVertical: 28,
        paddingHorizontal: 20,
      },
      messageTitle: { textAlign: "center" },
      messageHint: { textAlign: "center", color: colors.muted },
      // Paper would make it five times the theme's roundness.
      button: { borderRadius: CONTROL_RADIUS },
      buttonContent: { minHeight: 44 },
      badge: {
        paddingHorizontal: 7,
        paddingVertical: 2,
        borderRadius: 6,
        overflow: "hidden",
        backgroundColor: colors.primary,
        color: colors.onPrimary,
        fontFamily: FONTS.semibold,
        fontSize: 12,
      },
    };
  },
);
