import type { KeyRole } from "@paper-tape/common/tape/keypad";

import { legibleOn, over, withOpacity } from "./colour";
import type { Mode, Palette } from "./palette";
import type { KeyPaints, KeyShape, Paint, Pigment, Skin } from "./skinTypes";

type KeyColors = Record<keyof KeyPaints, string>;

export type KeypadLook = KeyShape & {
  /** Behind the keys, from the bottom left corner to the top right one. */
  wash: readonly [string, string, ...string[]];
  keys: Record<KeyRole, KeyColors>;
  /** A CSS box shadow, or empty. */
  shadow: string;
};

const pigmentsOf = (
  palettes: Record<Mode, Palette>,
  mode: Mode,
): Record<Pigment, string> => {
  const { wash, ...colors } = palettes[mode];
  return {
    ...colors,
    washStart: wash[0],
    washMiddle: wash[1],
    washEnd: wash[2],
    nightPage: palettes.dark.page,
    nightCard: palettes.dark.card,
    nightBorder: palettes.dark.border,
    nightPrimary: palettes.dark.primary,
    pale: palettes.light.wash[2],
  };
};

export const keypadLookOf = (
  skin: Skin,
  palettes: Record<Mode, Palette>,
  mode: Mode,
): KeypadLook => {
  const pigments = pigmentsOf(palettes, mode);
  const finish = { ...skin.finish, ...(mode === "dark" && skin.dark) };

  const mixed = (paint: Paint): string => {
    if (typeof paint === "string")
      return paint.startsWith("#") ? paint : pigments[paint as Pigment];
    const [colour, opacity, under] = paint;
    const glaze = withOpacity(mixed(colour), opacity);
    return under ? over(glaze, mixed(under)) : glaze;
  };

  const [first, second = first, ...rest] = finish.wash;
  const wash = [mixed(first), mixed(second), ...rest.map(mixed)] as const;
  const backdrops = skin.shape.isFaded ? [...wash, pigments.page] : wash;

  const keyOf = (paints: KeyPaints): KeyColors => {
    const background = mixed(paints.background);
    const pressed = mixed(paints.pressed);
    const grounds = [background, pressed].flatMap((face) =>
      backdrops.map((backdrop) => over(face, backdrop)),
    );
    return {
      background,
      pressed,
      border: mixed(paints.border ?? paints.background),
      text: legibleOn(grounds, mixed(paints.text)),
    };
  };

  return {
    ...skin.shape,
    wash,
    keys: {
      digit: keyOf(finish.digit),
      operator: keyOf(finish.operator),
      equals: keyOf(finish.equals),
    },
    shadow: (finish.shadows ?? [])
      .map(([offsetsAndBlur, paint]) => `${offsetsAndBlur} ${mixed(paint)}`)
      .join(", "),
  };
};
