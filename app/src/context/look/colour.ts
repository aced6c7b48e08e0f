import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

extend([a11y]);

/** WCAG's 4.5, and a little for the shades between the stops of a gradient. */
const LEAST_CONTRAST = 4.6;
const STEPS = 25;

export const withOpacity = (colour: string, opacity: number): string =>
  colord(colour).alpha(opacity).toHex();

/** What the eye sees when a translucent colour lies over a solid one. */
export const over = (top: string, bottom: string): string => {
  const { a, ...above } = colord(top).toRgb();
  const below = colord(bottom).toRgb();
  const blend = (channel: "r" | "g" | "b"): number =>
    above[channel] * a + below[channel] * (1 - a);
  return colord({ r: blend("r"), g: blend("g"), b: blend("b") }).toHex();
};

/** A colour moved to the hue of another, and no more vivid than that one. */
export const inHueOf = (colour: string, model: string): string => {
  const { s, l } = colord(colour).toHsl();
  const wanted = colord(model).toHsl();
  return colord({ h: wanted.h, s: Math.min(s, wanted.s), l }).toHex();
};

/** The ink, darkened or lightened until it reads on each of the solid grounds. */
export const legibleOn = (grounds: readonly string[], ink: string): string => {
  const parsed = [...new Set(grounds)].map((ground) => colord(ground));
  const worstContrast = (colour: string): number => {
    const text = colord(colour);
    return Math.min(...parsed.map((ground) => text.contrast(ground)));
  };
  if (worstContrast(ink) >= LEAST_CONTRAST) return ink;

  const limit =
    worstContrast("#000000") > worstContrast("#ffffff") ? "#000000" : "#ffffff";
  for (let step = 1; step < STEPS; step++) {
    const shade = over(withOpacity(limit, step / STEPS), ink);
    if (worstContrast(shade) >= LEAST_CONTRAST) return shade;
  }
  return limit;
};
