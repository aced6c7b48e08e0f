export const OPERATORS = ["+", "−", "×", "÷"] as const;
export const HIGHLIGHTS = ["yellow", "green", "red", "blue"] as const;
export const ANGLE_UNITS = ["deg", "rad"] as const;

export type Operator = (typeof OPERATORS)[number];
export type Highlight = (typeof HIGHLIGHTS)[number];
export type AngleUnit = (typeof ANGLE_UNITS)[number];
export type TrigName = "sin" | "cos" | "tan";
export type PowerName = "pow" | "root";

export type LineFunction =
  | "percent"
  | "square"
  | "sqrt"
  | `${PowerName}:${string}`
  | `${TrigName}:${AngleUnit}`;

type FunctionName = "percent" | "square" | "sqrt" | PowerName | TrigName;

/** One row as it was typed. Its result, index and group follow from the tape. */
export type Line = {
  readonly id: string;
  readonly op: "start" | Operator | "=";
  /** A decimal string, kept as typed (`1.50`). A total has `0`. */
  readonly operand: string;
  readonly fn?: LineFunction;
  readonly comment?: string;
  readonly highlight?: Highlight;
  readonly carriedFromLineId?: string;
};

/** Splits `pow:3` into its name and its argument, which may be empty. */
export const splitFunction = (fn: LineFunction): [FunctionName, string] => {
  const [name, argument = ""] = fn.split(":");
  return [name as FunctionName, argument];
};

export const isAdditive = (line: Line): boolean =>
  line.op === "+" || line.op === "−";

export const hasLandscapeFunction = (line: Line): boolean =>
  line.fn !== undefined && line.fn !== "percent";

export const isSameLine = (a: Line, b: Line): boolean =>
  a.id === b.id &&
  a.op === b.op &&
  a.operand === b.operand &&
  a.fn === b.fn &&
  a.comment === b.comment &&
  a.highlight === b.highlight &&
  a.carriedFromLineId === b.carriedFromLineId;
