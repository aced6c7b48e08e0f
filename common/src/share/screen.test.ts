import { DEFAULT_FORMAT } from "../format/formatNumber";
import { rowCountOf } from "../tape/state";
import { play } from "../testing/steps";
import { readoutOf, screenRows } from "./screen";

const format = { ...DEFAULT_FORMAT, symbol: "$" };

const rowsAfter = (steps) => {
  const { state } = play(steps);
  return screenRows(state, format, 0, rowCountOf(state));
};

test.each([
  ["1.144", { operand: "$1.144", result: "$1.14" }],
  ["5 × 3", { operator: "×", operand: "3", actsOn: "" }],
  ["16 √", { operand: "√16" }],
  ["3 ± x²", { operand: "(−3)²" }],
  ["8 ʸ√x 3", { operand: "³√8" }],
  ["2 xʸ 0.5", { operand: "2^0.5" }],
  ["30 sin", { operand: "sin 30°" }],
  ["200 + 19 %", { operand: "19%", amount: "$38.00" }],
  ["49.90 − 15 %", { amount: "$7.485" }],
  ["10 ÷ 3 = +", { operand: "$3.3333", result: "$3.33" }],
  ["100 + 78.40 × 0.45", { actsOn: "$178.40 × 0.45" }],
  ["1 + 2 + 3 =", { kind: "total", label: "3 items" }],
  ["1 − 2", { result: "−$1.00", isAlarming: true }],
  ["5 ÷ 0", { operand: "0", result: "$5.00", reason: "" }],
  ["5 ÷ 0 +", { result: "Error", reason: "Can't divide by zero" }],
  ["5 ÷ 0 + 1", { result: "Error", reason: "" }],
  [
    "100 + 50 = + tap:2 80 =",
    { operand: "$150.00", sourceNumber: 3, sourceResult: "$180.00" },
  ],
  ["100 + 50 = + tap:2 80 = tap:2 50 =", { sourceNumber: 0 }],
])("the last row of %s", (steps, row) =>
  expect(rowsAfter(steps).at(-1)).toMatchObject(row),
);

test.each([
  ["", { entry: "0", subtotal: "$0.00" }],
  ["1234.", { entry: "1,234.", subtotal: "$1,234.00" }],
  ["5 ×", { entry: "×", caption: "subtotal" }],
  ["5 × ±", { entry: "× −", subtotal: "$5.00" }],
  ["2 xʸ", { entry: "2^" }],
  ["4 + 6 =", { entry: "$10.00", caption: "total" }],
  ["4 + 6 = C", { entry: "0", subtotal: "$0.00" }],
  ["100.30 ÷ 12 × 3", { subtotal: "$25.08", unrounded: "25.075" }],
  ["5 ÷ 0.0", { subtotal: "$5.00" }],
  [
    "1 + 2 = 50 = tap:2 7",
    { entry: "+ 7", editedNumber: 2, caption: "total", subtotal: "$8.00" },
  ],
])("the display after %s", (steps, readout) =>
  expect(readoutOf(play(steps).state, format)).toMatchObject(readout),
);
