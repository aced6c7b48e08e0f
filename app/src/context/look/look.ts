import { lookChoiceFor } from "@/state/pro";
import type { LookChoice } from "@/state/settings";

import { accentOf } from "./accents";
import { type KeypadLook, keypadLookOf } from "./keypadLook";
import { type Palette, paletteOf } from "./palette";
import { skinOf } from "./skins";
import { themeOf } from "./themes";

/** Plain data, so that the widget can use it outside React. */
export type Look = { isDark: boolean; colors: Palette; keypad: KeypadLook };

/** An id that this release doesn't know gives the default. */
export const resolveLook = (
  choice: LookChoice,
  isPro: boolean,
  isDark: boolean,
): Look => {
  const allowed = lookChoiceFor(choice, isPro);
  const theme = themeOf(allowed.themeId);
  const accent = accentOf(allowed.accent);
  const mode = isDark ? "dark" : "light";
  const palettes = {
    light: paletteOf(theme, accent, "light"),
    dark: paletteOf(theme, accent, "dark"),
  };
  return {
    isDark,
    colors: palettes[mode],
    keypad: keypadLookOf(skinOf(allowed.skinId), palettes, mode),
  };
};
