import type { Highlight } from "@paper-tape/common/tape/line";

import { type Accent, accentOf } from "./accents";
import { inHueOf, legibleOn } from "./colour";
import { STANDARD_THEME, type Surfaces, type Theme } from "./themes";

type Inks = {
  text: string;
  muted: string;
  negative: string;
  highlights: Record<Highlight, string>;
};

export type Palette = Surfaces & Inks & { primary: string; onPrimary: string };

export type Mode = "light" | "dark";

const INKS: Record<Mode, Inks> = {
  light: {
    text: "#0f172a",
    muted: "#475569",
    negative: "#b91c1c",
    highlights: {
      yellow: "#fef9c3",
      green: "#dcfce7",
      red: "#fee2e2",
      blue: "#dbeafe",
    },
  },
  dark: {
    text: "#e2e8f0",
    muted: "#94a3b8",
    negative: "#f87171",
    highlights: {
      yellow: "#383009",
      green: "#0f3523",
      red: "#4a1a20",
      blue: "#16305e",
    },
  },
};

/** With no theme chosen, what is violet by default follows the accent. */
const surfacesOf = (theme: Theme, accent: Accent, mode: Mode): Surfaces => {
  const surfaces = theme[mode];
  if (theme !== STANDARD_THEME || accent === accentOf(theme.accent))
    return surfaces;
  const tinted = (colour: string): string => inHueOf(colour, accent[mode]);
  const [start, middle, end] = surfaces.wash;
  return {
    ...surfaces,
    shape: tinted(surfaces.shape),
    wash: [tinted(start), middle, end],
    ...(mode === "light" && {
      card: tinted(surfaces.card),
      cardOutline: legibleOn([surfaces.paper], accent.light),
    }),
  };
};

export const paletteOf = (
  theme: Theme,
  accent: Accent,
  mode: Mode,
): Palette => {
  const surfaces = surfacesOf(theme, accent, mode);
  const { page, shape, card, paper, border } = surfaces;
  const { text, muted, negative, highlights } = INKS[mode];
  const grounds = [page, shape, card, paper, ...Object.values(highlights)];
  return {
    ...surfaces,
    highlights,
    text,
    muted: legibleOn(grounds, muted),
    // A pressed menu item has the border's colour behind it.
    negative: legibleOn([...grounds, border], negative),
    primary: legibleOn(grounds, accent[mode]),
    onPrimary: page,
  };
};

/** The default light colours, for what is shared whatever the user's look. */
export const LIGHT = paletteOf(
  STANDARD_THEME,
  accentOf(STANDARD_THEME.accent),
  "light",
);
