// Builds the relay and, if it is stale, the web app: node scripts/build.mjs [WEB_DIR]
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";

import { build } from "esbuild";

const webDir = resolve(process.argv[2] ?? "dist/web");
const stampFile = `${webDir}.stamp`;
const NOT_SOURCE =
  /node_modules|\.expo|^app[\\/](ios|android)|\.test\.|testing/;

const sources = ["app", "common/src"]
  .flatMap((dir) => readdirSync(dir, { recursive: true, withFileTypes: true }))
  .filter((entry) => entry.isFile())
  .map((entry) => join(entry.parentPath, entry.name))
  .filter((path) => !NOT_SOURCE.test(path));
const settings = Object.entries(process.env).filter(([name]) =>
  name.startsWith("EXPO_PUBLIC_"),
);
const hash = createHash("sha256").update(JSON.stringify(settings.sort()));
for (const path of [...sources.sort(), "package-lock.json"]) {
  hash.update(path).update(readFileSync(path));
}
const stamp = hash.digest("hex");

const isFresh =
  existsSync(join(webDir, "index.html")) &&
  existsSync(stampFile) &&
  readFileSync(stampFile, "utf8") === stamp;
if (!isFresh) {
  execSync(`npx expo export --platform web --output-dir "${webDir}"`, {
    cwd: "app",
    stdio: ["ignore", process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  writeFileSync(stampFile, stamp);
}

await build({
  entryPoints: ["server/index.ts"],
  outfile: "dist/relay.cjs",
  bundle: true,
  platform: "node",
  target: "node20",
  external: ["better-sqlite3", "pg-native"],
});
