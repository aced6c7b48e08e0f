import { formatResult } from "@paper-tape/common/format/formatNumber";
import { receiptPages } from "@paper-tape/common/share/receiptPages";
import { displayRows } from "@paper-tape/common/share/rows";
import { resultAt } from "@paper-tape/common/tape/results";
import { tapeOf } from "@paper-tape/common/tape/tape";
import { snapshots } from "@paper-tape/common/testing/snapshotArbitraries";
import { render, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { PixelRatio, StyleSheet } from "react-native";

import { Receipt } from "./Receipt";

const textOf = (node) =>
  typeof node === "string" ? node : node.children.map(textOf).join("");

const textsOf = (testID) => screen.queryAllByTestId(testID).map(textOf);

const draw = (name, rows, format, total = 1) => {
  const [page] = receiptPages(name, rows, Infinity);
  const sheet = { name, updatedAt: "2027-01-06T12:00:00.000Z" };
  render(<Receipt {...{ sheet, format, page, total }} index={0} />);
};

test("an image carries the tape's figures and comments, in any format", () => {
  fc.assert(
    fc.property(snapshots, ({ name, lines, format }) => {
      const tape = tapeOf(lines);
      const rows = displayRows(tape, format);
      draw(name, rows, format);

      const [operands, results, whole] = ["operand", "result", "row"].map(
        (part) => textsOf(`receipt-${part}`),
      );
      expect(results).toHaveLength(rows.length);
      for (const [index, row] of rows.entries()) {
        const stored = resultAt(tape, Math.min(index, lines.length - 1));
        const amount = row.amount && `(${row.amount})`;
        expect(results[index]).toBe(formatResult(stored, format));
        expect(operands[index].trimStart()).toBe(
          [row.operator, row.operand, amount].filter(Boolean).join(" "),
        );
        expect(whole[index]).toContain(lines[index]?.comment ?? "");
      }
      screen.unmount();
    }),
    { seed: 7, numRuns: 40 },
  );
});

test.each([1, 2.625, 3])(
  "at a pixel ratio of %d it is 720 px wide, whatever the text size",
  (ratio) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(ratio);
    draw("March", [], { symbol: "" }, 2);
    const { width } = StyleSheet.flatten(screen.root.props.style);
    expect(width * ratio).toBeCloseTo(720);
    expect(screen.getByText("March").props.allowFontScaling).toBe(false);
  },
);
