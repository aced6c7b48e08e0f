import { LIMITS } from "../tape/limits";
import { FRACTION_DIGITS, toOperand, WHOLE_DIGITS } from "../tape/value";
import {
  cellOfNumber,
  type DecimalMark,
  hasAnyDigit,
  readAmount,
  type Readings,
} from "./readAmount";

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** `#N/A`, `#REF!` and their translations, or the `####` of a narrow column. */
const ERROR_CELL =
  /(?:^|\t)[ "]*#(?:#+|[¡¿]?\p{Lu}[\p{Lu}\d/_.]+[!?]?)[ "]*(?:\t|$)/u;
const LONGEST_AMOUNT = 200;
const QUOTED_LENGTH = 40;

type PasteRefusal =
  | { reason: "noAmount" | "tooManyLines" }
  | {
      reason:
        | "notAnAmount"
        | "tooManyDigits"
        | "ambiguous"
        | "severalColumns"
        | "errorCell";
      /** Counted from 1, blank lines included. */
      line: number;
      text: string;
    };

type Paste = { amounts: string[] } | PasteRefusal;

/** The decimal mark of a line that can be read in only one way. */
const markShownBy = ({ ".": point, ",": comma }: Readings): DecimalMark[] => {
  if (point && !comma) return ["."];
  return comma && !point ? [","] : [];
};

const fitsTheTape = (amount: string): boolean => {
  const [whole = "", fraction = ""] = amount.replace("-", "").split(".");
  return whole.length <= WHOLE_DIGITS && fraction.length <= FRACTION_DIGITS;
};

/**
 * Reads pasted text as a column of amounts: all of it, or none with the reason.
 * `1,234` follows the rest of the column, or else the user's own decimal mark.
 */
export const parsePaste = (pasted: string, ownMark: string): Paste => {
  const lines = pasted
    .split(LINE_END)
    .flatMap((raw, index) =>
      hasAnyDigit(raw) || ERROR_CELL.test(raw)
        ? [{ line: index + 1, raw, text: raw.trim() }]
        : [],
    );
  if (lines.length === 0) return { reason: "noAmount" };
  if (lines.length > LIMITS.lines) return { reason: "tooManyLines" };

  const column = lines.map(({ text }) =>
    text.length > LONGEST_AMOUNT ? {} : readAmount(text, ownMark),
  );
  const marks = new Set(column.flatMap(markShownBy));
  const [mark = ownMark === "," ? "," : "."] = marks;

  const amounts: string[] = [];
  let amountCell: number | undefined;
  for (const [index, { line, raw, text }] of lines.entries()) {
    const readings: Readings = column[index] ?? {};
    const quote = {
      line,
      text:
        text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text,
    };
    if (ERROR_CELL.test(raw)) return { reason: "errorCell", ...quote };

    // A selection often begins after the first line's indent.
    if (line > 1 || raw.includes("\t")) {
      const cell = cellOfNumber(raw);
      amountCell ??= cell;
      if (cell === undefined || cell !== amountCell)
        return { reason: "severalColumns", ...quote };
    }

    const read = readings[mark] ?? readings["."] ?? readings[","];
    if (!read) return { reason: "notAnAmount", ...quote };

    const hasTwoMeanings =
      markShownBy(readings).length === 0 && readings["."] !== readings[","];
    if (hasTwoMeanings && marks.size > 1)
      return { reason: "ambiguous", ...quote };

    const amount = read.replace(/(\.\d{12})0+$/, "$1");
    if (!fitsTheTape(amount)) return { reason: "tooManyDigits", ...quote };
    amounts.push(toOperand(amount));
  }
  return { amounts };
};
