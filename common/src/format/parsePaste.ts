import { LIMITS } from "../tape/limits";
import {
  FRACTION_DIGITS,
  Sum,
  toOperand,
  WHOLE_DIGITS,
  ZERO,
} from "../tape/value";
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
/** How accounts write zero: `-`, `$-`. */
const NIL_CELL = /^[\s\p{Sc}]*[-−–—][\s\p{Sc}]*$/u;
/** Tabs that only ever begin a line are an indent. */
const TAB_AFTER_TEXT = /\S *\t/;
const LONGEST_AMOUNT = 200;
const QUOTED_LENGTH = 40;

type LineFault =
  | "notAnAmount"
  | "tooManyDigits"
  | "ambiguous"
  | "severalColumns"
  | "errorCell"
  | "total";

type PasteRefusal =
  | { reason: "noAmount" | "tooManyLines" }
  | {
      reason: LineFault;
      /** Counted from 1, blank lines included. */
      line: number;
      text: string;
    };

type Paste = { amounts: string[] } | PasteRefusal;

type PastedLine = {
  line: number;
  raw: string;
  text: string;
  isUnderHeading: boolean;
};

/** The lines that should each hold an amount. */
const linesToRead = (pasted: string): PastedLine[] => {
  const lines: PastedLine[] = [];
  let isUnderHeading = false;
  for (const [index, raw] of pasted.split(LINE_END).entries()) {
    const text = raw.trim();
    if (hasAnyDigit(raw) || ERROR_CELL.test(raw)) {
      lines.push({ line: index + 1, raw, text, isUnderHeading });
      isUnderHeading = false;
    } else if (text && !NIL_CELL.test(text)) {
      isUnderHeading = true;
    }
  }
  return lines;
};

const refusal = (
  reason: LineFault,
  { line, text }: PastedLine,
): PasteRefusal => ({
  reason,
  line,
  text: text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text,
});

/** The first line under a heading that sums the section before it, or all. */
const findTotal = (
  lines: readonly PastedLine[],
  amounts: readonly string[],
): PastedLine | undefined => {
  let sumOfAll = ZERO;
  let sectionStart = 0;
  return lines.find(({ isUnderHeading }, index) => {
    if (!isUnderHeading) return false;
    const amount = amounts[index] ?? "0";
    const section = amounts.slice(sectionStart, index);
    const sum = section.reduce((total, each) => Sum.add(total, each), ZERO);
    sumOfAll = Sum.add(sumOfAll, sum);
    sectionStart = index;
    return (
      (section.length > 1 && sum.eq(amount)) ||
      (index > 1 && sumOfAll.eq(amount))
    );
  });
};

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
  const lines = linesToRead(pasted);
  if (lines.length === 0) return { reason: "noAmount" };
  if (lines.length > LIMITS.lines) return { reason: "tooManyLines" };

  const column = lines.map(({ text }) =>
    text.length > LONGEST_AMOUNT ? {} : readAmount(text, ownMark),
  );
  const marks = new Set(column.flatMap(markShownBy));
  const [mark = ownMark === "," ? "," : "."] = marks;

  const hasColumns = TAB_AFTER_TEXT.test(pasted);
  const amounts: string[] = [];
  let amountCell: number | undefined;
  for (const [index, pastedLine] of lines.entries()) {
    const { raw } = pastedLine;
    const readings: Readings = column[index] ?? {};
    if (ERROR_CELL.test(raw)) return refusal("errorCell", pastedLine);

    if (hasColumns) {
      const cell = cellOfNumber(raw);
      amountCell ??= cell;
      if (cell === undefined || cell !== amountCell)
        return refusal("severalColumns", pastedLine);
    }

    const read = readings[mark] ?? readings["."] ?? readings[","];
    if (!read) return refusal("notAnAmount", pastedLine);

    const hasTwoMeanings =
      markShownBy(readings).length === 0 && readings["."] !== readings[","];
    if (hasTwoMeanings && marks.size > 1)
      return refusal("ambiguous", pastedLine);

    const amount = read.replace(/(\.\d{12})0+$/, "$1");
    if (!fitsTheTape(amount)) return refusal("tooManyDigits", pastedLine);
    amounts.push(toOperand(amount));
  }
  const total = findTotal(lines, amounts);
  return total ? refusal("total", total) : { amounts };
};
