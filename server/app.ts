import express, { type Express } from "express";

import type { Config } from "./config";
import type { LinkStore } from "./database/links";
import { answerError, Refusal } from "./http/errors";
import { healthRouter } from "./routes/health";
import { linksRouter } from "./routes/links";
import { pageRouter } from "./routes/page";
import { hasWebApp, webRouter } from "./routes/web";

export const createApp = (config: Config, store: LinkStore): Express => {
  const isServingApp = hasWebApp(config.WEB_DIR);
  const app = express()
    .disable("x-powered-by")
    .set("trust proxy", config.TRUST_PROXY)
    .use("/s", pageRouter(store, isServingApp))
    .use("/links", linksRouter(store, config.RATE_LIMIT_PER_MINUTE))
    .use("/health", healthRouter(store));
  if (isServingApp) app.use(webRouter(config.WEB_DIR));

  return app
    .use(() => {
      throw new Refusal(404, "There is nothing at this address.");
    })
    .use(answerError);
};
