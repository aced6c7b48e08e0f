// Makes the phone bundles and native projects in a temporary folder, with no SDK.
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const APP = join(ROOT, "app");
const require = createRequire(join(APP, "index.ts"));
const { AndroidConfig } = require("@expo/config-plugins");
const plist = require("@expo/plist").default;

const work = mkdtempSync(join(tmpdir(), "paper-tape-phones-"));
process.on("exit", () => rmSync(work, { recursive: true, force: true }));

export const read = (...path) => readFileSync(join(...path), "utf8");

const run = (cwd, bin, ...args) =>
  execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${bin}`), ...args],
    {
      cwd,
      encoding: "utf8",
      maxBuffer: Infinity,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );

export const bundleFor = (platform) => {
  const output = join(work, `${platform}-bundle`);
  run(
    APP,
    "cli",
    "export",
    "--platform",
    platform,
    "--no-bytecode",
    "--output-dir",
    output,
  );
  const { fileMetadata } = JSON.parse(read(output, "metadata.json"));
  return read(output, fileMetadata[platform].bundle);
};

/** Prebuild writes into the project, so it gets a copy. */
export const prebuild = () => {
  const copy = join(work, "app");
  const skipped = ["ios", "android", "dist", ".expo", "node_modules"].map(
    (name) => join(APP, name),
  );
  cpSync(APP, copy, {
    recursive: true,
    filter: (path) => !skipped.includes(path),
  });
  symlinkSync(
    join(ROOT, "node_modules"),
    join(work, "node_modules"),
    "junction",
  );
  run(copy, "cli", "prebuild", "--no-install");
  return { ios: join(copy, "ios"), android: join(copy, "android") };
};

const autolinking = (...args) =>
  JSON.parse(run(APP, "autolinking", ...args, "--json"));

export const expoModules = (platform) =>
  autolinking("resolve", "--platform", platform).modules;

/** The folders of all that Gradle builds beside the app. */
export const androidLibraries = () => [
  ...expoModules("android").flatMap(({ projects }) =>
    projects.map(({ sourceDir }) => sourceDir),
  ),
  ...Object.values(
    autolinking("react-native-config", "--platform", "android").dependencies,
  ).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
];

export const readManifest = async (path) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;

export const readPlist = (...path) => plist.parse(read(...path));

export const appConfig = () => JSON.parse(run(APP, "cli", "config", "--json"));
