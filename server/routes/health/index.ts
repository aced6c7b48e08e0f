import cors from "cors";
import { Router } from "express";

import type { LinkStore } from "../../database/links";
import { keepPrivate } from "../../http/headers";

/** Healthy means that the database answers too. The app asks, from any origin. */
export const healthRouter = (store: LinkStore): Router =>
  Router().get("/", cors(), keepPrivate, async (_request, response) => {
    await store.ping();
    response.json({ status: "ok" });
  });
