import compression from "compression";
import cors from "cors";
import { Router } from "express";
import { rateLimit } from "express-rate-limit";

import type { LinkStore } from "../../database/links";
import { collectBody } from "../../http/body";
import { Refusal } from "../../http/errors";
import { keepPrivate, securityHeaders } from "../../http/headers";
import { handleCreate, handleRead, handleStop, handleUpdate } from "./handlers";

export const linksRouter = (
  store: LinkStore,
  writesPerMinute: number,
): Router => {
  const limitWrites = rateLimit({
    windowMs: 60_000,
    limit: writesPerMinute,
    skip: () => writesPerMinute === 0,
    message: { error: "Too many changes at once. Try again in a minute." },
    // Its warnings print the client's address.
    validate: false,
  });
  const write = [limitWrites, collectBody, compression()];

  return (
    Router()
      // Any origin may call: tokens travel in bodies, and there are no cookies.
      .use(cors({ exposedHeaders: "Retry-After", maxAge: 7200 }))
      .use(securityHeaders(), keepPrivate)
      .get("/:id", handleRead(store))
      .post("/", write, handleCreate(store))
      .put("/:id", write, handleUpdate(store))
      .delete("/:id", write, handleStop(store))
      .use(() => {
        throw new Refusal(404, "The relay has no such route.");
      })
  );
};
