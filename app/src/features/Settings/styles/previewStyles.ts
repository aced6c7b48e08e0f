import type { KeyRole } from "@paper-tape/common/tape/keypad";
import type { TextStyle, ViewStyle } from "react-native";

import { FONTS } from "@/context/fonts";
import type { Look } from "@/context/look/look";

const SCALE = 0.5;

type Box =
  | KeyRole
  | "keypad"
  | "keyRow"
  | "page"
  | "card"
  | "cardLine"
  | "strip"
  | "swatch";

type PreviewStyles = Record<Box, ViewStyle> &
  Record<`${KeyRole}Label`, TextStyle>;

/** No style hook: each preview is drawn in a look of its own. */
export const previewStylesOf = ({ colors, keypad }: Look): PreviewStyles => {
  const gap = 8 * keypad.spacing * SCALE;
  const face = (role: KeyRole): ViewStyle => ({
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: keypad.radius * SCALE,
    borderWidth: keypad.borderWidth * 0.75,
    borderColor: keypad.keys[role].border,
    backgroundColor: keypad.keys[role].background,
    boxShadow:
      keypad.shadow.replace(
        /\d+(?=px)/g,
        (size) => `${Number(size) * SCALE}`,
      ) || undefined,
  });
  const label = (role: KeyRole): TextStyle => ({
    fontFamily: FONTS[role === "digit" ? keypad.digitWeight : "semibold"],
    fontSize: 12,
    color: keypad.keys[role].text,
  });
  return {
    keypad: { height: 66, padding: 6, gap },
    keyRow: { flex: 1, flexDirection: "row", gap },
    digit: face("digit"),
    operator: face("operator"),
    equals: face("equals"),
    digitLabel: label("digit"),
    operatorLabel: label("operator"),
    equalsLabel: label("equals"),
    page: { height: 58, backgroundColor: colors.page },
    card: {
      flex: 1,
      margin: 6,
      padding: 4,
      alignItems: "flex-end",
      justifyContent: "center",
      borderRadius: 6,
      borderWidth: 1.5,
      borderColor: colors.cardOutline,
      backgroundColor: colors.card,
    },
    cardLine: {
      width: "55%",
      height: 5,
      borderRadius: 3,
      backgroundColor: colors.primary,
    },
    strip: { height: 20 },
    swatch: { height: 36, backgroundColor: colors.primary },
  };
};
