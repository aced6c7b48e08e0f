import type { KeyRole } from "@paper-tape/common/tape/keypad";

import type { FONTS } from "../fonts";

/**
 * A colour of the palette in use. The `night` ones are those of dark mode and
 * `pale` is a tint of light mode, whatever the mode, for skins that stay dark.
 */
export type Pigment =
  | "primary"
  | "page"
  | "shape"
  | "card"
  | "paper"
  | "border"
  | "text"
  | "muted"
  | "washStart"
  | "washMiddle"
  | "washEnd"
  | "nightPage"
  | "nightCard"
  | "nightBorder"
  | "nightPrimary"
  | "pale";

type Colour = Pigment | `#${string}`;

/** A colour, a translucent one, or a translucent one mixed into a solid one. */
export type Paint =
  Colour | readonly [colour: Colour, opacity: number, under?: Colour];

/** `text` is only a wish: it is adjusted until it reads on the key. */
export type KeyPaints = {
  background: Paint;
  pressed: Paint;
  text: Paint;
  border?: Paint;
};

export type Finish = Record<KeyRole, KeyPaints> & {
  wash: readonly [Paint, ...Paint[]];
  shadows?: readonly (readonly [offsetsAndBlur: string, paint: Paint])[];
};

export type KeyShape = {
  /** Whether the wash fades into the page, or ends at an edge. */
  isFaded: boolean;
  radius: number;
  borderWidth: number;
  /** The space between keys, as a share of the usual one. */
  spacing: number;
  digitWeight: keyof typeof FONTS;
};

export type Skin = {
  id: string;
  shape: KeyShape;
  finish: Finish;
  /** What differs in dark mode. */
  dark?: Partial<Finish>;
};
