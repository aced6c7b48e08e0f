import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { cleanUp, newFolder, startRelay } from "../../testing/relay";
import { snapshotOf } from "../../testing/snapshots";

const INDEX = "<!doctype html><title>App</title>";
const BUNDLE = `index-${"0f".repeat(16)}.js`;

let relay;
beforeAll(async () => {
  // npx installs under a hidden folder, which Express is wary of.
  const WEB_DIR = join(newFolder(), ".npm/web");
  mkdirSync(WEB_DIR, { recursive: true });
  writeFileSync(join(WEB_DIR, "index.html"), INDEX);
  writeFileSync(join(WEB_DIR, BUNDLE), "void 0;".repeat(1000));
  writeFileSync(join(WEB_DIR, "../outside.txt"), "private");
  relay = await startRelay({ WEB_DIR });
});
afterAll(cleanUp);

test.each(["/", "/sheet/1234", "/shared/abc_-", "/settings?from=a.b"])(
  "%s reloads as the app, never from a stale cache",
  async (path) => {
    const { status, headers, body } = await relay.get(path);
    expect([status, body]).toEqual([200, INDEX]);
    expect(headers.get("Cache-Control")).toBe("no-cache");
    expect(headers.get("Content-Security-Policy")).not.toContain("upgrade");
  },
);

test("a hashed file is compressed and cached for good", async () => {
  const { headers } = await relay.get(`/${BUNDLE}`, {
    "Accept-Encoding": "gzip",
  });
  expect(headers.get("Content-Encoding")).toBe("gzip");
  expect(headers.get("Cache-Control")).toContain("immutable");
});

test.each(["/gone.js", "/..%2foutside.txt", "/links", "/links/a/b"])(
  "%s is a 404, not the app",
  async (path) => {
    expect(await relay.get(path)).toMatchObject({
      status: 404,
      body: { error: expect.any(String) },
    });
  },
);

test("a link page offers the web app", async () => {
  const link = await relay.share(snapshotOf());
  expect((await relay.page(link)).body).toContain(
    `href="/shared/${link.linkId}">Open in browser`,
  );
});
