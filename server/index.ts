#!/usr/bin/env node
import { parseArgs } from "node:util";

import { version } from "../package.json";
import { HELP, readConfig } from "./config";
import { startRelay } from "./relay";
import { hasWebApp } from "./routes/web";

const main = async (): Promise<void> => {
  const { values } = parseArgs({
    options: {
      help: { type: "boolean", short: "h" },
      version: { type: "boolean", short: "v" },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const config = readConfig(process.env);
  const { port, stop } = await startRelay(config);
  // Listeners stay: under npm, one Ctrl+C arrives twice.
  const stopSignal = new Promise((resolve) =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve),
  );

  const { HOST = "localhost", DATABASE_URL, DATA_DIR, WEB_DIR } = config;
  const host = HOST.includes(":") ? `[${HOST}]` : HOST;
  console.log(`Paper Tape is running at http://${host}:${port}`);
  console.log(`Links are kept in ${DATABASE_URL ? "PostgreSQL" : DATA_DIR}`);
  if (!hasWebApp(WEB_DIR)) {
    console.log(`There is no web app in ${WEB_DIR}, so only links are served`);
  }

  await stopSignal;
  await stop();
};

main().catch((error: Error) => {
  console.error(`paper-tape: ${error.message}`);
  process.exit(1);
});
