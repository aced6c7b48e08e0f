import type { KeyRole } from "@paper-tape/common/tape/keypad";
import type {
  Hex,
  WidgetLook,
  WidgetSkin,
} from "@paper-tape/common/widget/face";
import { colord } from "colord";

import { type Look, resolveLook } from "@/context/look/look";
import { useEntitlement } from "@/state/entitlement";
import { ownFormat } from "@/state/pro";
import { useSettings } from "@/state/settings";
import { t } from "@/translations/t";

/** Android's widget draws any colour that it does not know as white. */
const hex = (color: string): Hex => colord(color).toHex() as Hex;

const toWidgetSkin = ({ colors, keypad }: Look): WidgetSkin => {
  const { wash, keys, radius, borderWidth } = keypad;
  // Widgets draw no shadows, so a key that only a shadow sets off gets a line.
  const needsOutline = borderWidth === 0 && keys.digit.background === wash[0];
  const colorsOf = (role: KeyRole): WidgetSkin["keys"][KeyRole] => ({
    background: hex(keys[role].background),
    text: hex(keys[role].text),
    border: hex(needsOutline ? colors.muted : keys[role].border),
  });
  return {
    wash: [hex(wash[0]), hex(wash.at(-1) ?? wash[1])],
    display: {
      background: hex(colors.card),
      text: hex(colors.text),
      muted: hex(colors.muted),
      negative: hex(colors.negative),
    },
    keys: {
      digit: colorsOf("digit"),
      operator: colorsOf("operator"),
      equals: colorsOf("equals"),
    },
    radius,
    borderWidth: needsOutline ? 1 : borderWidth,
  };
};

export const currentLook = (): WidgetLook => {
  const settings = useSettings.getState();
  const isPro = useEntitlement.getState().pro;
  const { mode } = settings;
  return {
    light: toWidgetSkin(resolveLook(settings, isPro, mode === "dark")),
    dark: toWidgetSkin(resolveLook(settings, isPro, mode !== "light")),
    format: ownFormat(),
    words: {
      subtotal: t("tape.subtotal"),
      total: t("tape.total"),
      full: t("widget.full"),
      open: t("widget.open"),
    },
    keyLabels: t("tape.keys", { returnObjects: true }),
  };
};
