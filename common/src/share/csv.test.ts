import { parse } from "csv-parse/sync";
import fc from "fast-check";

import { resultAt } from "../tape/results";
import { tapeOf } from "../tape/tape";
import { Amount } from "../tape/value";
import { lineLists } from "../testing/snapshotArbitraries";
import { linesAfter } from "../testing/steps";
import { sheetCsv } from "./csv";

const readBack = (lines) =>
  parse(sheetCsv(tapeOf(lines)), { bom: true, columns: true });

const start = (fields) => [{ id: "a", op: "start", operand: "16", ...fields }];

test("a file has a byte order mark, a header and CRLF line ends", () => {
  const lines = linesAfter("1234567 + 0.5 =");
  lines[1] = { ...lines[1], comment: 'Taxi, "late"', highlight: "yellow" };
  expect(sheetCsv(tapeOf(lines))).toBe(
    "\ufeffindex,operator,operand,result,comment,highlight\r\n" +
      "1,start,1234567.00,1234567.00,,\r\n" +
      '2,+,0.50,1234567.50,"Taxi, ""late""",yellow\r\n' +
      "3,=,,1234567.50,,\r\n",
  );
});

test("an empty sheet is its header", () => {
  expect(parse(sheetCsv(null), { bom: true })).toEqual([
    ["index", "operator", "operand", "result", "comment", "highlight"],
  ]);
});

test("operators are ASCII, and results keep every stored digit", () => {
  const records = readBack(linesAfter("100.30 ÷ 12 × 3 − 30 ÷ 0"));
  expect(records.map(({ operator, result }) => [operator, result])).toEqual([
    ["start", "100.30"],
    ["/", "8.358333333333"],
    ["*", "25.075"],
    ["-", "-4.925"],
    ["/", "Error"],
  ]);
});

test.each([
  ["percent", "16%"],
  ["sqrt", "sqrt(16)"],
  ["square", "square(16)"],
  ["pow:-0.5", "pow(16, -0.5)"],
  ["root:4", "root(16, 4)"],
  ["sin:deg", "sin(16, deg)"],
])("an operand with %s reads %s", (fn, operand) => {
  expect(readBack(start({ fn }))[0].operand).toBe(operand);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1", "\n=1"])(
  "the comment %j is kept from running as a formula",
  (comment) => {
    expect(readBack(start({ comment }))[0].comment).toBe(`'${comment}`);
  },
);

test("any sheet reads back with its figures, comments and highlights", () => {
  fc.assert(
    fc.property(lineLists, (lines) => {
      const records = readBack(lines);
      expect(records).toHaveLength(lines.length);
      lines.forEach(({ comment = "", highlight = "" }, index) => {
        const { result, ...record } = records[index];
        expect(record).toMatchObject({ index: `${index + 1}`, highlight });
        expect(record.comment.replace(/^'(?=[=+\-@\s])/, "")).toBe(
          comment.toWellFormed().replace(/^'(?=[=+\-@\s])/, ""),
        );
        expect(result).toMatch(/^(-?\d+\.\d{2,12}|Error)$/);
        expect(result === "Error" ? result : new Amount(result).toFixed()).toBe(
          resultAt(tapeOf(lines), index),
        );
      });
    }),
    { seed: 5, numRuns: 150 },
  );
});
