import { DEFAULT_FORMAT, formatResult } from "../format/formatNumber";
import { parsePaste } from "../format/parsePaste";
import { totalOf } from "../tape/results";
import { Amount } from "../tape/value";
import { play, resultRows } from "./steps";

const PLAIN = { ...DEFAULT_FORMAT, groupSep: "" };

const outcomeOfPaste = ({ text, locale }) => {
  const mark = new Intl.NumberFormat(locale)
    .formatToParts(1.5)
    .find((part) => part.type === "decimal").value;
  const paste = parsePaste(text, mark);
  return paste.amounts
    ? { amounts: paste.amounts.map((amount) => new Amount(amount).toFixed()) }
    : { refusedLine: paste.line };
};

const outcomeOfSteps = ({ steps, printed }) => {
  const { state } = play(steps);
  const shown = formatResult(totalOf(state.tape), PLAIN).replace("−", "-");
  return { rows: resultRows(state), ...(printed && { printed: shown }) };
};

/** Runs one entry of a case file: what it expects beside what happened. */
export const runCase = ({ name, steps, text, locale, ...expected }) => ({
  name,
  expected,
  actual:
    steps === undefined
      ? outcomeOfPaste({ text, locale })
      : outcomeOfSteps({ steps, printed: expected.printed }),
});
