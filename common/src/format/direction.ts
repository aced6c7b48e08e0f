const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = "\u200e";

/** Keeps Arabic or Hebrew text from turning round the figures beside it. */
export const fencedOff = (text: string): string =>
  RIGHT_TO_LEFT.test(text)
    ? LEFT_TO_RIGHT_MARK + text + LEFT_TO_RIGHT_MARK
    : text;
