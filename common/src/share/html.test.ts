import { load } from "cheerio";
import fc from "fast-check";

import { DEFAULT_FORMAT, formatResult } from "../format/formatNumber";
import { numberFormatSchema } from "../format/numberFormat";
import { resultAt, stepsOf } from "../tape/results";
import { tapeOf } from "../tape/tape";
import { rowsOnPage } from "../testing/page";
import { snapshots } from "../testing/snapshotArbitraries";
import { linesAfter } from "../testing/steps";
import { sheetHtml } from "./html";
import { rowOfStep } from "./rows";
import { sheetText } from "./text";

const LINK = { id: "abc", hasWebApp: true };

const htmlOf = (lines, page = {}) =>
  sheetHtml({
    name: "March receipts",
    tape: tapeOf(lines),
    format: DEFAULT_FORMAT,
    date: new Date(2027, 0, 6, 12),
    link: LINK,
    ...page,
  });
const pageOf = (steps, page) => load(htmlOf(linesAfter(steps), page));

test("a page has the name, the date and every row", () => {
  const html = htmlOf(linesAfter("12.50 + 3.20 = 200 + 19 %"));
  const $ = load(html);
  expect([$("title").text(), $("h1").text(), $("time").text()]).toEqual([
    "March receipts",
    "March receipts",
    "6 January 2027",
  ]);
  expect(rowsOnPage(html).map(Object.values)).toEqual([
    ["", "12.50", "12.50"],
    ["+", "3.20", "15.70"],
    ["=", "", "15.70"],
    ["", "200.00", "200.00"],
    ["+", "19% (38.00)", "238.00"],
    ["", "", "238.00"],
  ]);
  expect($(".label").text()).toBe("2 itemsSubtotal");
});

test.each([
  ["4 + 6 =", "Total 10.00 · 3 lines"],
  ["4", "Subtotal 4.00 · 1 line"],
  ["4 + 6 = 2 =", "Last total 2.00 · 5 lines"],
  ["5 ÷ 0 =", "Total Error · 3 lines"],
  ["", "An empty sheet"],
])("the chat preview of %j reads %j", (steps, description) => {
  const preview = pageOf(steps)("[property='og:description']");
  expect(preview.attr("content")).toBe(description);
});

test("an Error says why, once", () => {
  const $ = pageOf("5 ÷ 0 + 1 =");
  expect($(".reason").text()).toBe("Can't divide by zero");
  expect($("li.alarming")).toHaveLength(3);
});

test("only a long sheet repeats its total at the top", () => {
  expect(pageOf("1 + 1 =")(".summary")).toHaveLength(0);
  expect(pageOf(`${"1 + ".repeat(20)}=`)(".summary").text()).toBe(
    "Total 20.00",
  );
});

test("a page leads to the web app only where there is one", () => {
  const targets = (link) =>
    pageOf("1", { link })("a")
      .toArray()
      .map((anchor) => anchor.attribs.href);
  expect(targets(LINK)).toEqual(["papertape://shared/abc", "/shared/abc"]);
  expect(targets({ ...LINK, hasWebApp: false })).toEqual([
    "papertape://shared/abc",
  ]);
});

test("the page for a PDF has no buttons and no script", () => {
  const $ = pageOf("4 + 6 =", { link: undefined });
  expect($("a, script, #access")).toHaveLength(0);
  expect($("li")).toHaveLength(3);
});

test("a symbol or separator can't turn the digits round", () => {
  const format = { ...DEFAULT_FORMAT, symbol: "\u202e$\u2067", groupSep: "" };
  expect(
    numberFormatSchema.safeParse({ ...format, groupSep: "\u2067" }).success,
  ).toBe(false);
  const html = htmlOf(linesAfter("1234"), { format });
  expect(html).not.toMatch(/[\u202e\u2067]/);
  expect(rowsOnPage(html)[0].result).toBe("$1234.00");
});

test("text and page carry the tape's figures, in any format", () => {
  fc.assert(
    fc.property(snapshots, ({ lines, format }) => {
      const tape = tapeOf(lines);
      const onPage = rowsOnPage(htmlOf(lines, { format }));
      const inText = sheetText("Name", tape, format)
        .split("\n")
        .slice(1)
        .filter(Boolean);
      const isOpen = lines.length > 0 && lines.at(-1).op !== "=";
      expect(onPage).toHaveLength(lines.length + Number(isOpen));
      expect(inText).toHaveLength(onPage.length);

      for (const step of stepsOf(tape)) {
        const { operator, operand, amount } = rowOfStep(tape, step, format);
        const typed = operand + (amount && ` (${amount})`);
        const result = formatResult(resultAt(tape, step.index), format);
        expect(onPage[step.index]).toEqual({
          operator,
          operand: typed,
          result,
        });

        const figures =
          {
            "=": `= ${result}`,
            start: typed === result ? result : `${typed} → ${result}`,
          }[step.line.op] ?? `${operator} ${typed} → ${result}`;
        expect(inText[step.index].slice(0, figures.length)).toBe(figures);
      }
      if (isOpen) {
        const subtotal = onPage.at(-2).result;
        expect(onPage.at(-1).result).toBe(subtotal);
        expect(inText.at(-1)).toBe(`Subtotal ${subtotal}`);
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});

test("markup in a name, comment, symbol or separator stays text", () => {
  const shown = (text) =>
    text.toWellFormed().replaceAll("\0", "\ufffd").replace(/\r\n?/g, "\n");
  fc.assert(
    fc.property(snapshots, ({ name, lines, format }) => {
      const $ = load(htmlOf(lines, { name, format }));
      expect($("h1").text()).toBe(shown(name));
      expect($("title").text()).toBe(shown(name));
      expect($("[property='og:title']").attr("content")).toBe(shown(name));
      expect(
        $(".comment")
          .toArray()
          .map((comment) => $(comment).text()),
      ).toEqual(
        lines.flatMap(({ comment }) => (comment ? shown(comment) : [])),
      );
      expect($("li b, h1 *, .comment *")).toHaveLength(0);
    }),
    { seed: 4, numRuns: 100 },
  );
});
