import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from "react-native-paper";

import { FONTS } from "./fonts";
import type { Look } from "./look/look";
import type { Viewport } from "./ViewportContext";

/** Of buttons and text fields. */
export const CONTROL_RADIUS = 12;

const regular = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: "400", letterSpacing: 0 },
});
const SEMIBOLD = /^(headlineSmall|title.*|labelLarge)$/;

const fontsOf = (scaled: Viewport["scaled"]): MD3Theme["fonts"] => {
  const plain = { ...regular.default, fontSize: scaled(14) };
  const fonts = { ...regular, default: plain };
  for (const variant of Object.keys(regular) as (keyof typeof regular)[]) {
    if (variant === "default") continue;
    const font = regular[variant];
    fonts[variant] = {
      ...font,
      fontFamily: SEMIBOLD.test(variant) ? FONTS.semibold : FONTS.regular,
      fontSize: scaled(font.fontSize),
      lineHeight: scaled(font.lineHeight),
    };
  }
  return fonts;
};

export const paperThemeOf = (
  { isDark, colors }: Look,
  { scaled }: Viewport,
  isMotionReduced: boolean,
): MD3Theme => {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const raised = isDark ? colors.card : colors.paper;
  return {
    ...base,
    fonts: fontsOf(scaled),
    roundness: CONTROL_RADIUS,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      secondaryContainer: colors.primary,
      onSecondaryContainer: colors.onPrimary,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.paper,
      onSurface: colors.text,
      surfaceVariant: colors.card,
      onSurfaceVariant: colors.muted,
      outline: colors.muted,
      outlineVariant: colors.border,
      error: colors.negative,
      onError: colors.page,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.page,
      backdrop: "#02061799",
      elevation: {
        level0: "transparent",
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
};

export const navigationThemeOf = ({
  isDark,
  colors,
}: Look): NavigationTheme => {
  const base = isDark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      background: colors.page,
    },
  };
};
