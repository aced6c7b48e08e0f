import type { KeyRole } from "@paper-tape/common/tape/keypad";

import { createStyleHook } from "@/context/createStyleHook";
import { FONTS } from "@/context/fonts";

const KEY_ROWS = 5;

export const useKeypadStyles = createStyleHook(
  ({ keypad }, { height, isLandscape, scaled }) => {
    const usualGap = scaled(isLandscape ? 6 : 8);
    // On its side a phone has no room to spare between keys of 44 px.
    const gap = usualGap * Math.min(keypad.spacing, isLandscape ? 1 : Infinity);
    const keyHeight = Math.min(Math.max(Math.round(height * 0.068), 50), 76);
    const face = (role: KeyRole) => ({
      backgroundColor: keypad.keys[role].background,
      borderColor: keypad.keys[role].border,
    });
    const pressedFace = (role: KeyRole) => ({
      backgroundColor: keypad.keys[role].pressed,
    });
    const label = (role: KeyRole) => ({
      fontFamily: role === "digit" ? FONTS[keypad.digitWeight] : FONTS.semibold,
      fontSize: scaled(isLandscape ? 23 : 26),
      color: keypad.keys[role].text,
    });
    return {
      keypad: {
        flexDirection: "row",
        gap,
        ...(isLandscape
          ? { flex: 1, maxHeight: 520 }
          : {
              height:
                KEY_ROWS * keyHeight + (KEY_ROWS - 1) * Math.max(gap, usualGap),
            }),
      },
      mainKeys: { flex: 4, gap },
      landscapeKeys: { flex: 3, gap },
      keyRow: { flex: 1, flexDirection: "row", gap },
      key: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: keypad.radius,
        borderWidth: keypad.borderWidth,
        boxShadow: keypad.shadow || undefined,
        userSelect: "none",
      },
      digit: face("digit"),
      operator: face("operator"),
      equals: face("equals"),
      digitPressed: pressedFace("digit"),
      operatorPressed: pressedFace("operator"),
      equalsPressed: pressedFace("equals"),
      digitLabel: label("digit"),
      operatorLabel: label("operator"),
      equalsLabel: label("equals"),
      smallLabel: { fontSize: scaled(17) },
    };
  },
);
