import { z } from "zod";

import { bytesOfLine, type Limit, LIMITS, passedLimit } from "./limits";
import {
  hasLandscapeFunction,
  HIGHLIGHTS,
  type Line,
  type LineFunction,
  OPERATORS,
} from "./line";
import { FRACTION_DIGITS, WHOLE_DIGITS } from "./value";

const DECIMAL = `-?(\\d{1,${WHOLE_DIGITS}}(\\.\\d{1,${FRACTION_DIGITS}})?|10{${WHOLE_DIGITS}})`;
const FUNCTION = new RegExp(
  `^(percent|square|sqrt|(pow|root):${DECIMAL}|(sin|cos|tan):(deg|rad))$`,
);

export const LIMIT_MESSAGES: Record<Limit, string> = {
  lines: "A sheet holds at most 10,000 lines.",
  functionLines:
    "A sheet holds at most 500 lines with a power, root or trigonometry.",
  bytes: "A sheet holds at most 1.8 MB of lines and comments.",
};

export const decimalSchema = z
  .string()
  .regex(
    new RegExp(`^${DECIMAL}$`),
    `Expected a decimal string of at most ${WHOLE_DIGITS} whole and ${FRACTION_DIGITS} fraction digits`,
  );

export const sheetNameSchema = z.string().min(1).max(LIMITS.nameLength);

const idSchema = z.string().min(1).max(LIMITS.idLength);

export const lineSchema = z.object({
  id: idSchema,
  op: z.enum(["start", ...OPERATORS, "="]),
  operand: decimalSchema,
  fn: z
    .custom<LineFunction>(
      (fn) => typeof fn === "string" && FUNCTION.test(fn),
      "Expected percent, square, sqrt, pow:Y, root:Y, sin:U, cos:U or tan:U",
    )
    .optional(),
  comment: z.string().max(LIMITS.commentLength).optional(),
  highlight: z
    .preprocess(
      (highlight) => (highlight === "none" ? undefined : highlight),
      z.enum(HIGHLIGHTS).optional(),
    )
    .optional(),
  carriedFromLineId: idSchema.optional(),
});

const flawOf = (lines: readonly Line[]): string | undefined => {
  const ids = new Set<string>();
  const usage = { lines: lines.length, functionLines: 0, bytes: 0 };
  let isOpen = false;

  for (const [index, line] of lines.entries()) {
    if (ids.has(line.id)) return `Line ${index + 1} repeats an earlier id.`;
    if (isOpen === (line.op === "start")) {
      return isOpen
        ? `Line ${index + 1} starts a calculation before the last one has its total.`
        : `Line ${index + 1} must be a start line, as no calculation is open.`;
    }
    ids.add(line.id);
    isOpen = line.op !== "=";
    usage.bytes += bytesOfLine(line);
    if (hasLandscapeFunction(line)) usage.functionLines += 1;
  }
  const limit = passedLimit(usage, lines.at(-1));
  return limit && LIMIT_MESSAGES[limit];
};

/** A whole tape: well-formed groups, distinct ids, within the limits. */
export const linesSchema = z
  .array(z.unknown())
  // Counted first, so that a huge list is refused before any line is checked.
  .max(LIMITS.lines + 1, LIMIT_MESSAGES.lines)
  .pipe(z.array(lineSchema))
  .superRefine((lines, context) => {
    const flaw = flawOf(lines);
    if (flaw) context.addIssue(flaw);
  });
