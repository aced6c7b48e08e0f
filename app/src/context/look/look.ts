import type { KeyRole } from "@paper-tape/common/tape/keypad";

import type { Settings } from "@/state/settings";

import { DARK, LIGHT, type Palette } from "./palette";

type KeyColors = {
  background: string;
  pressed: string;
  text: string;
  border: string;
};

export type KeypadLook = {
  /** Behind the keys, from the bottom left corner to the top right one. */
  wash: readonly [string, string, ...string[]];
  /** Whether the wash fades into the page, or ends at an edge. */
  isFaded: boolean;
  keys: Record<KeyRole, KeyColors>;
  radius: number;
  borderWidth: number;
  /** A CSS box shadow, or empty. */
  shadow: string;
};

/** Plain data, so that the widget can use it outside React. */
export type Look = { isDark: boolean; colors: Palette; keypad: KeypadLook };

export type LookChoice = Pick<Settings, "skinId" | "themeId" | "accent">;

export const resolveLook = (
  _choice: LookChoice,
  _isPro: boolean,
  isDark: boolean,
): Look => {
  const colors = isDark ? DARK : LIGHT;
  const pane = isDark
    ? { background: "#ffffff14", pressed: "#ffffff33", border: "#ffffff24" }
    : { background: "#ffffffa6", pressed: "#ffffff40", border: "#ffffffe6" };
  return {
    isDark,
    colors,
    keypad: {
      wash: isDark
        ? ["#3b2764", "#1c2348", "#0e3a52"]
        : ["#d6c3fb", "#dfe3fc", "#bdeafa"],
      isFaded: true,
      keys: {
        digit: { ...pane, text: colors.text },
        operator: { ...pane, text: colors.primary },
        equals: {
          background: colors.primary,
          pressed: `${colors.primary}cc`,
          border: colors.primary,
          text: colors.onPrimary,
        },
      },
      radius: 10,
      borderWidth: 1,
      shadow: "0 1px 3px #0f172a24",
    },
  };
};
