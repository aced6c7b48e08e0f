import type { DisplayRow } from "./rows";

/** The receipt image's sizes, in pixels. */
export const RECEIPT = {
  /** iOS captures come out blank above 8,192. */
  maxHeight: 8000,
  minWidth: 720,
  /** Figures that need more than this wrap. */
  maxWidth: 1440,
  margin: 24,
  padding: 36,
  columnGap: 24,
  title: { size: 40, height: 52 },
  figure: { size: 25, height: 33 },
  total: { size: 28, height: 38 },
  note: { size: 20, height: 28 },
  noteGap: 4,
  /** Above a line, and twice as thick above a total. */
  rule: 1,
  /** All that is above and below the rows, apart from the title. */
  frameHeight: 256,
} as const;

export type ReceiptColumns = { width: number; resultWidth: number };

type TextSize = { size: number; height: number };

const SIDES = 2 * (RECEIPT.margin + RECEIPT.padding);
const MIN_RESULT_WIDTH = 130;
/** A line of words ends early where the next word does not fit. */
const LINE_FILL = 0.85;
const LINE_BREAK = /[\n\r\u2028\u2029]/;

/** No font is at hand here, so widths are generous guesses, in ems. */
const emsOf = (text: string): number => {
  let ems = 0;
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    const isNarrow = code === 32 || code === 44 || code === 46;
    const isWide = code >= 0x2300 || (code >= 64 && code <= 90);
    ems += isNarrow ? 0.32 : isWide ? 1 : 0.68;
  }
  return ems;
};

const operandWidthOf = (row: DisplayRow): number =>
  emsOf(`${row.operator} ${row.operand}`) * RECEIPT.figure.size +
  emsOf(row.amount ? ` (${row.amount})` : row.label) * RECEIPT.note.size;

export const isTotalRow = ({ kind }: DisplayRow): boolean =>
  kind === "total" || kind === "subtotal";

const resultSizeOf = (row: DisplayRow): TextSize =>
  isTotalRow(row) ? RECEIPT.total : RECEIPT.figure;

const resultWidthOf = (row: DisplayRow): number =>
  emsOf(row.result) * resultSizeOf(row).size;

/** The paper widens for long figures, so that each stays on one line. */
export const columnsFor = (rows: readonly DisplayRow[]): ReceiptColumns => {
  const widest = (widthOf: (row: DisplayRow) => number): number =>
    Math.ceil(rows.reduce((most, row) => Math.max(most, widthOf(row)), 0));
  const { minWidth, maxWidth, columnGap } = RECEIPT;
  const resultWidth = Math.min(
    Math.max(widest(resultWidthOf), MIN_RESULT_WIDTH),
    maxWidth * 0.4,
  );
  const needed = SIDES + widest(operandWidthOf) + 2 * columnGap + resultWidth;
  return { width: Math.min(Math.max(needed, minWidth), maxWidth), resultWidth };
};

const proseHeight = (text: string, font: TextSize, room: number): number =>
  text
    .split(LINE_BREAK)
    .map((line) => Math.ceil((emsOf(line) * font.size) / (room * LINE_FILL)))
    .reduce((height, lines) => height + Math.max(1, lines) * font.height, 0);

export const frameHeightOf = (name: string, columns: ReceiptColumns): number =>
  RECEIPT.frameHeight + proseHeight(name, RECEIPT.title, columns.width - SIDES);

const operandRoomIn = ({ width, resultWidth }: ReceiptColumns): number =>
  width - SIDES - 2 * RECEIPT.columnGap - resultWidth;

/** A short comment stands before its figure, as an item does on a till receipt. */
export const isCommentBeside = (
  row: DisplayRow,
  columns: ReceiptColumns,
): boolean =>
  row.label === "" &&
  !LINE_BREAK.test(row.comment) &&
  emsOf(row.comment) * RECEIPT.note.size + operandWidthOf(row) <=
    operandRoomIn(columns);

export const rowHeightOf = (
  row: DisplayRow,
  columns: ReceiptColumns,
): number => {
  const lines = Math.ceil(
    Math.max(
      operandWidthOf(row) / operandRoomIn(columns),
      resultWidthOf(row) / columns.resultWidth,
    ),
  );
  const rule = (isTotalRow(row) ? 2 : 1) * RECEIPT.rule;
  return [row.reason, isCommentBeside(row, columns) ? "" : row.comment]
    .filter(Boolean)
    .map((note) => proseHeight(note, RECEIPT.note, columns.width - SIDES))
    .reduce(
      (height, note) => height + note + RECEIPT.noteGap,
      rule + lines * resultSizeOf(row).height,
    );
};
