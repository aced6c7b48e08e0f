import { formatAmount, formatTyped, rounded } from "../format/formatNumber";
import type { NumberFormat } from "../format/numberFormat";
import { type Line, type LineFunction, splitFunction } from "../tape/line";

/** Enough for a reader who checks the rows to get the same answer. */
const CHECKING_PLACES = 4;

const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

const superscript = (digits: string): string =>
  digits.replace(/\d/g, (digit) => SUPERSCRIPTS.charAt(Number(digit)));

/** Writes a function around its formatted argument: `10%`, `√16`, `2^10`. */
export const functionText = (
  fn: LineFunction,
  argument: string,
  format: NumberFormat,
): string => {
  const [name, parameter] = splitFunction(fn);
  const base = /^\d/.test(argument) ? argument : `(${argument})`;
  switch (name) {
    case "percent":
      return `${argument}%`;
    case "square":
      return `${base}²`;
    case "sqrt":
      return `√${base}`;
    case "pow":
      return `${base}^${formatTyped(parameter, format)}`;
    case "root":
      return /^\d+$/.test(parameter)
        ? `${superscript(parameter)}√${base}`
        : `(${formatTyped(parameter, format) || "ʸ"})√${base}`;
    default:
      return `${name} ${argument}${parameter === "deg" ? "°" : " rad"}`;
  }
};

/** A value that the tape worked out, not one that was typed. */
export const checkable = (decimal: string, format: NumberFormat): string =>
  rounded(decimal, Math.max(CHECKING_PLACES, format.decimals));

export const operandText = (line: Line, format: NumberFormat): string => {
  if (line.op === "=") return "";
  const isFactor = line.op === "×" || line.op === "÷";
  // A rounded factor or argument would not lead a reader to the row's result.
  if (line.fn)
    return functionText(line.fn, formatTyped(line.operand, format), format);
  if (isFactor) return formatTyped(line.operand, format);

  const isCarried = line.carriedFromLineId !== undefined;
  return formatAmount(
    isCarried ? checkable(line.operand, format) : line.operand,
    format,
  );
};
