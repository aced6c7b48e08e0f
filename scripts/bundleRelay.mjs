// Bundles the relay into one file: node scripts/bundleRelay.mjs OUTFILE
import { fileURLToPath } from "node:url";

import { build } from "esbuild";

await build({
  entryPoints: [fileURLToPath(new URL("../server/index.ts", import.meta.url))],
  outfile: process.argv[2],
  bundle: true,
  platform: "node",
  target: "node20",
  external: ["better-sqlite3", "pg-native"],
});
