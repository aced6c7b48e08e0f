import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { seriousFaults } from "./access";

export const shareAs = async (page, way) => {
  await page.getByTestId("share").click();
  await page.getByTestId(`share-${way}`).click();
};

/** Makes the open sheet's link, and closes the dialog. Resolves to its URL. */
export const createLink = async (page, way = "link") => {
  await shareAs(page, way);
  await page.getByTestId("link-create").click();
  const url = await page.getByTestId("link-url").textContent();
  await page.getByTestId("link-close").click();
  return url;
};

/** Where a link page's "Open in browser" leads. */
export const inApp = (url) => url.replace("/s/", "/shared/");

export const downloadOf = async (page, start) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    start(),
  ]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes };
};

/** Takes away the share sheet, which Chrome has on some systems. */
export const withoutShareSheet = (context) =>
  context.addInitScript(() => delete Navigator.prototype.share);

export const expectAccessible = async (page) => {
  // Text that is still fading in lacks contrast.
  await page.waitForTimeout(400);
  expect(await seriousFaults(page)).toEqual([]);
};
