import { expect, test } from "@playwright/test";

import { answerPrompt, goBack, rename, rowAction, type } from "./support/app";
import { downloadOf, shareAs } from "./support/sharing";

/** The page itself, and the files of the build that a phone has on board. */
const isOwnFile = (request, baseURL) =>
  request.method() === "GET" &&
  new RegExp(
    `^${baseURL}/(favicon\\.ico|_expo/static/[^?]+|assets/[^?]+)?$`,
  ).test(request.url());

test("nothing but a link action makes a network request", async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on("request", (request) => {
    if (/^(data|blob):/.test(request.url()) || isOwnFile(request, baseURL))
      return;
    requests.push(`${request.method()} ${request.url()}`);
  });
  page.on("websocket", (socket) => requests.push(socket.url()));

  await page.goto("/");
  await page.getByTestId("settings").click();
  await page.getByRole("button", { name: "Send feedback" }).click();
  await goBack(page);
  await page.getByTestId("new-sheet").click();
  await type(page, "12.50 + 3.20 =");
  await rename(page, "Private");
  await rowAction(page, 2, "comment");
  await page.getByTestId("pro-buy").click();
  await expect(page.getByTestId("pro-buy")).toBeHidden();
  await goBack(page);
  await rowAction(page, 2, "comment");
  await answerPrompt(page, "Taxi");

  await shareAs(page, "text");
  await downloadOf(page, () => shareAs(page, "csv"));
  await shareAs(page, "image");
  await downloadOf(page, () => page.getByTestId("image-share-1").click());
  await page.keyboard.press("Escape");
  expect(requests).toEqual([]);

  await shareAs(page, "link");
  await page.getByTestId("link-create").click();
  await expect(page.getByTestId("link-url")).toBeVisible();
  expect(requests).toContain(`POST ${baseURL}/links`);
  const toRelay = new RegExp(` ${baseURL}/(links|health)`);
  expect(requests.filter((request) => !toRelay.test(request))).toEqual([]);
  // The scripted store keeps its pretend account in a cookie; the app has none.
  const cookies = (await context.cookies()).map(({ name }) => name);
  expect(cookies).toEqual(["paper-tape-scripted-account"]);
});
