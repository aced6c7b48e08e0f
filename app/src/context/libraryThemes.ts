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

const regular = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: "400", letterSpacing: 0 },
});
const fonts = { ...regular };
for (const variant of [
  "headlineSmall",
  "titleLarge",
  "titleMedium",
  "titleSmall",
  "labelLarge",
] as const) {
  fonts[variant] = { ...regular[variant], fontFamily: FONTS.semibold };
}

export const paperThemeOf = ({ isDark, colors }: Look): MD3Theme => {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const raised = isDark ? colors.card : colors.paper;
  return {
    ...base,
    fonts,
    // Paper multiplies this by five for buttons.
    roundness: 12 / 5,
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
