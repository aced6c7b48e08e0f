import fc from "fast-check";

import { resultAt, stepsOf } from "./results";
import { splice, tapeOf } from "./tape";
import { toStored } from "./value";

const E12 = 10n ** 12n;
const abs = (n) => (n < 0n ? -n : n);

/** Exact fractions, sharing no code with the engine. */
const exactResults = (lines) => {
  let value;
  return lines.map(({ op, operand, fn }) => {
    const [whole, fraction = ""] = operand.split(".");
    const p = BigInt(whole + fraction);
    const q = 10n ** BigInt(fraction.length) * (fn ? 100n : 1n);
    const [n, d] = value ?? [];
    const sign = op === "−" ? -1n : 1n;
    if (op === "start") value = [p, q];
    else if (!value) return "Error";
    else if (op === "×") value = [n * p, d * q];
    else if (op === "÷")
      value = p === 0n ? undefined : [n * q * (p / abs(p)), d * abs(p)];
    else
      value = fn ? [n * (q + sign * p), d * q] : [n * q + sign * p * d, d * q];

    if (value && abs(value[0]) > 10n ** 15n * value[1]) value = undefined;
    if (!value) return "Error";
    const units = (2n * abs(value[0]) * E12 + value[1]) / (2n * value[1]);
    const digits = `${units / E12}.${String(units % E12).padStart(12, "0")}`;
    return (
      (value[0] < 0n && units > 0n ? "-" : "") + digits.replace(/\.?0*$/, "")
    );
  });
};

const cents = fc
  .integer({ min: -99_999, max: 999_999 })
  .map((n) => (n / 100).toFixed(2));
const additive = fc.constantFrom("+", "−");
const body = fc.oneof(
  { weight: 60, arbitrary: fc.record({ op: additive, operand: cents }) },
  fc.record({ op: additive, operand: fc.constant("600000000000000") }),
  fc.record({
    op: additive,
    operand: fc.constantFrom("19", "7.5"),
    fn: fc.constant("percent"),
  }),
  fc.record({
    op: fc.constantFrom("×", "÷"),
    operand: fc.constantFrom("3", "7", "-1.1", "12"),
  }),
);

test("skipping stretches gives the exact result, after edits and near overflow", () => {
  const edits = fc.array(fc.tuple(fc.nat(), body), { maxLength: 4 });
  fc.assert(
    fc.property(
      cents,
      fc.array(body, { maxLength: 120, size: "max" }),
      edits,
      (first, rest, changes) => {
        const lines = [{ op: "start", operand: first }, ...rest].map(
          (line, id) => ({ ...line, id: String(id) }),
        );
        let tape = tapeOf(lines);
        for (const [place, line] of [[0, lines[0]], ...changes]) {
          const index = line === lines[0] ? 0 : 1 + (place % lines.length);
          lines[index] = { ...line, id: String(index) };
          tape = splice(tape, index, 1, [lines[index]]);

          const exact = exactResults(lines);
          expect(resultAt(tape, lines.length - 1)).toBe(exact.at(-1));
          expect(lines.map((_, row) => resultAt(tape, row))).toEqual(exact);
          expect(stepsOf(tape).map(({ after }) => toStored(after))).toEqual(
            exact,
          );
        }
      },
    ),
    { seed: 2, numRuns: 200 },
  );
});

test("an overflow inside a stretch counts though later lines undo it", () => {
  const lines = [
    ["start", "999999999999999"],
    ["+", "0"],
    ["+", "0"],
    ["+", "0"],
    ["+", "5"],
    ["−", "5"],
    ["+", "0"],
    ["=", "0"],
  ].map(([op, operand], id) => ({ id: String(id), op, operand }));
  expect(resultAt(tapeOf(lines), 7)).toBe("Error");
});
