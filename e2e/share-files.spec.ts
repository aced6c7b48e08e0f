import { linesAfter } from "@paper-tape/common/testing/steps";
import { expect, test } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { extractText } from "unpdf";

import { ownPro, storeSheets } from "./support/app";
import {
  downloadOf,
  expectAccessible,
  shareAs,
  withoutShareSheet,
} from "./support/sharing";

const LAKH = {
  grouping: "lakh",
  decimalSep: ".",
  groupSep: ",",
  symbol: "",
  symbolPos: "before",
  decimals: 2,
};

const additions = (count, fields) =>
  Array.from({ length: count }, (_, index) => ({
    id: String(index + 1),
    op: index === 0 ? "start" : "+",
    operand: `${index + 1}.25`,
    ...fields,
  }));

const open = async (page, lines, settings) => {
  await storeSheets(page, [lines], settings);
  await page.goto("/sheet/0");
};

const image = async (page, number) => {
  const { name, bytes } = await downloadOf(page, () =>
    page.getByTestId(`image-share-${number}`).click(),
  );
  return {
    name,
    bytes,
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  };
};

/** How many bands of dark ink cross the image, on how light a ground. */
const inkOf = (page, png) =>
  page.evaluate(async (base64) => {
    const blob = await (await fetch(`data:image/png;base64,${base64}`)).blob();
    const bitmap = await createImageBitmap(blob);
    const { width, height } = bitmap;
    const canvas = new OffscreenCanvas(width, height).getContext("2d");
    canvas.drawImage(bitmap, 0, 0);
    const { data } = canvas.getImageData(0, 0, width, height);
    let [bands, white, wasInked] = [0, 0, false];
    for (let y = 0; y < height; y += 1) {
      let isInked = false;
      for (let at = y * width * 4 + 2; at < (y + 1) * width * 4; at += 4) {
        isInked ||= data[at] < 130;
        white += Number(data[at] > 240);
      }
      bands += Number(isInked && !wasInked);
      wasInked = isInked;
    }
    return { bands, whiteShare: white / width / height };
  }, png.toString("base64"));

test.beforeEach(async ({ context }) => {
  await ownPro(context);
  await withoutShareSheet(context);
});

test("text is copied where there is no share sheet", async ({ page }) => {
  await open(page, linesAfter("200 + 19 %"));
  await page.evaluate(() => {
    // The real clipboard is shared with the tests that run beside this one.
    navigator.clipboard.writeText = async (text) => void (window.copied = text);
  });
  await shareAs(page, "text");
  await expect(page.getByTestId("notice")).toHaveText("Copied");
  expect(await page.evaluate(() => window.copied)).toBe(
    "Sheet 0\n\n200.00\n+ 19% (38.00) → 238.00\nSubtotal 238.00",
  );
});

test("a browser's share sheet gets the text and the image", async ({
  page,
}) => {
  await open(page, linesAfter("4 ="));
  await page.evaluate(() => {
    window.shared = [];
    navigator.share = async ({ text, files }) =>
      void window.shared.push(text ?? `${files[0].name} ${files[0].type}`);
  });
  await shareAs(page, "text");
  await shareAs(page, "image");
  await page.getByTestId("image-share-1").click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual(["Sheet 0\n\n4.00\n= 4.00", "Sheet 0.png image/png"]);
  await expectAccessible(page);
});

test("200 lines are one image with every row, dark on white in any theme", async ({
  page,
}) => {
  await open(page, additions(200), { mode: "dark" });
  await shareAs(page, "image");
  const { name, bytes, width, height } = await image(page, 1);
  expect([name, width]).toEqual(["Sheet 0.png", 720]);
  expect(height).toBeLessThanOrEqual(8000);
  const { bands, whiteShare } = await inkOf(page, bytes);
  // Besides the lines: the name, the date, the subtotal and its rule.
  expect(bands).toBe(204);
  expect(whiteShare).toBeGreaterThan(0.85);
});

test("a longer sheet becomes several images, each with its own button", async ({
  page,
}) => {
  await open(page, additions(401));
  await shareAs(page, "image");
  const last = await image(page, 3);
  expect(last.name).toBe("Sheet 0 3 of 3.png");
  // The name, the date, brought forward, line 401, the subtotal and its rule.
  expect((await inkOf(page, last.bytes)).bands).toBe(6);
  await expectAccessible(page);
});

test("no image passes 8,000 px, even with glyphs far wider than estimated", async ({
  page,
}) => {
  await open(page, additions(10, { comment: "\ufdfd".repeat(200) }));
  await shareAs(page, "image");
  await expect(page.getByTestId("image-close")).toHaveText("Close", {
    timeout: 60_000,
  });
  const count = await page.getByTestId(/^image-share-\d+$/).count();
  expect(count).toBeGreaterThan(0);
  for (let number = 1; number <= count; number += 1)
    expect((await image(page, number)).height).toBeLessThanOrEqual(8000);
});

test("15-digit figures stay on one line, and an image needs no connection", async ({
  page,
  context,
}) => {
  await open(
    page,
    linesAfter("999999999999999 − 123456789012345.123456789012 ="),
  );
  await expect(page.getByTestId("share")).toBeVisible();
  await context.setOffline(true);
  await shareAs(page, "image");
  // The name, the date, two lines, the total and its rule.
  expect((await inkOf(page, (await image(page, 1)).bytes)).bands).toBe(6);
});

test("CSV has a dot decimal and no grouping while the display uses lakh", async ({
  page,
}) => {
  const comment = '=SUM(A1), "quoted"\nsecond line';
  const [first, ...rest] = linesAfter("1234567 + 0.5 =");
  await open(page, [{ ...first, comment, highlight: "red" }, ...rest], {
    format: LAKH,
  });
  await expect(page.getByTestId("display")).toContainText("12,34,567.50");
  const { name, bytes } = await downloadOf(page, () => shareAs(page, "csv"));
  expect(name).toBe("Sheet 0.csv");
  expect(parse(bytes, { bom: true })).toEqual([
    ["index", "operator", "operand", "result", "comment", "highlight"],
    ["1", "start", "1234567.00", "1234567.00", `'${comment}`, "red"],
    ["2", "+", "0.50", "1234567.50", "", ""],
    ["3", "=", "", "1234567.50", "", ""],
  ]);
});

test("a PDF of 300 lines has every row, each whole on one page", async ({
  page,
  context,
}, testInfo) => {
  const lines = additions(300).map((line) => ({
    ...line,
    comment: `Item ${line.id}`,
  }));
  await context.addInitScript(() => {
    window.print = () => (top.printed = document.documentElement.outerHTML);
  });
  await open(page, lines);
  await shareAs(page, "pdf");
  const printed = await page.waitForFunction(() => window.printed);

  const printer = await context.newPage();
  await printer.setContent(`<!doctype html>${await printed.jsonValue()}`);
  const pdf = await printer.pdf({ path: testInfo.outputPath("sheet.pdf") });
  const { text: pages } = await extractText(new Uint8Array(pdf));
  const rows = pages.flatMap((text) =>
    [...text.matchAll(/([\d.]+) ([\d,.]+)\s+Item (\d+)/g)].map((found) =>
      found.slice(1),
    ),
  );
  let cents = 0;
  expect(rows).toEqual(
    lines.map(({ id, operand }) => {
      cents += id * 100 + 25;
      const result = (cents / 100).toLocaleString("en-US", {
        minimumFractionDigits: 2,
      });
      return [operand, result, id];
    }),
  );
  expect(pages.length).toBeGreaterThan(5);
});
