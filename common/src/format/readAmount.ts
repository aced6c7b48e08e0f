import { isCurrency } from "./currencies";

export type DecimalMark = "." | ",";

/** The amount that a line means under each decimal mark that fits it. */
export type Readings = Partial<Record<DecimalMark, string>>;

const DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS =
  /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const NUMBER = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,' ]*\d)?)(\D*)$/u;
/** "5,-" and "500/-" are whole amounts, not negative ones. */
const NO_CENTS = /^(?:([.,])-{1,2}|\/-)/;
const DAY_AND_MONTH = /^\d\d?\.\d\d?\.$/;
const MONTH_AND_YEAR = /^(0?[1-9]|1[0-2])\.(19|20)\d\d$/;
/** "£000" heads a column of thousands. */
const THOUSANDS = /^000(\D000)*$/;

/** Unicode gives every script's digits a run of ten, in order. */
const valueOfDigit = (digit: string): string => {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
};

const toAscii = (line: string): string =>
  line
    .replace(DIRECTION_MARKS, "")
    .replace(/(?![0-9])\p{Nd}/gu, valueOfDigit)
    .replace(/[−–—‐‑－]/g, "-")
    .replace(/[’‘ʼ`´٬]/g, "'")
    .replace(/[٫．]/g, ".")
    .replace(/，/g, ",")
    .replace(/[^\S\t]/g, " ")
    .trim()
    // Spreadsheets quote a cell that holds their delimiter.
    .replace(/^"(.*)"$/, "$1");

/** The sign that the text around a number gives it, if that text is only sign and currency. */
const signOf = (before: string, after: string): "" | "-" | undefined => {
  const isBracketed = before.includes("(") && after.includes(")");
  const around = isBracketed
    ? `${before.replace("(", "")}\n${after.replace(")", "")}`
    : `${before}\n${after}`;
  const signs = around.match(/[+-]/g) ?? [];
  if (signs.length + (isBracketed ? 1 : 0) > 1) return undefined;

  const words = around.split(/[+\-\n]/).map((word) => word.trim());
  if (!words.every((word) => word === "" || isCurrency(word))) return undefined;
  return isBracketed || signs[0] === "-" ? "-" : "";
};

const STANDARD_GROUPS = /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/;
const LAKH_GROUPS = /^[1-9]\d?(\D)(\d{2}\1)+\d{3}$/;

const readWith = (number: string, mark: DecimalMark): string | undefined => {
  const [whole = "", fraction, ...more] = number.split(mark);
  const isWhole =
    /^\d*$/.test(whole) ||
    STANDARD_GROUPS.test(whole) ||
    LAKH_GROUPS.test(whole);
  if (!isWhole || more.length > 0 || /\D/.test(fraction ?? ""))
    return undefined;

  const digits = whole.replace(/\D/g, "").replace(/^0+/, "") || "0";
  return fraction ? `${digits}.${fraction}` : digits;
};

/** The readings of an amount written without cents, as `1.250,-` is. */
const asWhole = (readings: Readings, shownMark?: string): Readings => {
  const marks = ([".", ","] as const).filter(
    (mark) => readings[mark]?.includes(".") === false,
  );
  const mark =
    marks.length > 1 ? marks.find((each) => each === shownMark) : marks[0];
  return mark ? { [mark]: readings[mark] } : readings;
};

/** Where the point is the decimal mark, 12.2027 may well be a price. */
const isDate = (text: string, ownMark: string): boolean =>
  DAY_AND_MONTH.test(text) ||
  (MONTH_AND_YEAR.test(text) && (ownMark === "," || text.startsWith("0")));

/**
 * Which tab-separated cell holds the line's number, if only one can. A dash in
 * another cell may be its sign, or an empty debit or credit.
 */
export const cellOfNumber = (line: string): number | undefined => {
  if (!line.includes("\t")) return 0;
  const cells = line.split("\t");
  const filled = cells.filter((cell) => /[\d-]/.test(toAscii(cell)));
  return filled.length > 1 ? undefined : cells.findIndex(hasAnyDigit);
};

export const hasAnyDigit = (line: string): boolean => DIGIT.test(line);

/** Reads one line of pasted text. No readings means that it is not an amount. */
export const readAmount = (line: string, ownMark: string): Readings => {
  const text = toAscii(line);
  const [, before = "", number, after = ""] = NUMBER.exec(text) ?? [];
  const [noCents = "", shownMark] = NO_CENTS.exec(after) ?? [];
  // "12." is typed for 12; the mark belongs to the number, not to a currency.
  const sign = signOf(
    before,
    after.slice(noCents.length).replace(/^[.,](?=\s|$)/, ""),
  );
  if (number === undefined || sign === undefined) return {};
  if (isDate(text, ownMark) || THOUSANDS.test(number)) return {};

  const [withPoint, withComma] = [readWith(number, "."), readWith(number, ",")];
  const readings = {
    ".": withPoint && sign + withPoint,
    ",": withComma && sign + withComma,
  };
  return noCents ? asWhole(readings, shownMark) : readings;
};
