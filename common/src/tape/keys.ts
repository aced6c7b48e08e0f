import type { AngleUnit, LineFunction, Operator } from "./line";

export const DIGIT_KEYS = [
  "0",
  "1",
  "2",
  "3",
  "4",
  "5",
  "6",
  "7",
  "8",
  "9",
] as const;

export const KEYS = [
  ...DIGIT_KEYS,
  "point",
  "plus",
  "minus",
  "times",
  "divide",
  "percent",
  "equals",
  "clear",
  "back",
  "sign",
  "mc",
  "mplus",
  "mminus",
  "mr",
  "square",
  "pow",
  "sqrt",
  "root",
  "sin",
  "cos",
  "tan",
  "angle",
] as const;

export type Key = (typeof KEYS)[number];

/** What all sheets share. */
export type Registers = { readonly memory: string; readonly angle: AngleUnit };

export const START_REGISTERS: Registers = { memory: "0", angle: "deg" };

export const OPERATOR_OF_KEY: Partial<Record<Key, Operator>> = {
  plus: "+",
  minus: "−",
  times: "×",
  divide: "÷",
};

/** The character that a key types, if it types one. */
export const characterOfKey = (key: Key): string | undefined => {
  if (key === "point") return ".";
  return key.length === 1 ? key : undefined;
};

/** The function that a key applies without waiting for more digits. */
export const functionOfKey = (
  key: Key,
  angle: AngleUnit,
): LineFunction | undefined => {
  if (key === "sin" || key === "cos" || key === "tan") return `${key}:${angle}`;
  if (key === "percent" || key === "square" || key === "sqrt") return key;
  return undefined;
};
