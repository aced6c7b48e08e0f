import { isAdditive, type Line } from "./line";
import { Amount, isFault, Sum, type Value, withinRange } from "./value";

/** What a `+` or `−` line adds or takes away: a percent is of the subtotal. */
export const changeOf = (line: Line, term: Amount, subtotal: Amount): Amount =>
  isAdditive(line) && line.fn === "percent" ? Amount.mul(subtotal, term) : term;

/** The running value after one line, whose operand is worth `term`. */
export const applyLine = (subtotal: Value, line: Line, term: Value): Value => {
  if (line.op === "start") return term;
  if (line.op === "=" || isFault(subtotal)) return subtotal;
  if (isFault(term)) return term;

  switch (line.op) {
    case "+":
      return withinRange(Sum.add(subtotal, changeOf(line, term, subtotal)));
    case "−":
      return withinRange(Sum.sub(subtotal, changeOf(line, term, subtotal)));
    case "×":
      return withinRange(Amount.mul(subtotal, term));
    case "÷":
      if (term.isZero()) return "divideByZero";
      return withinRange(Amount.div(subtotal, term));
  }
};
