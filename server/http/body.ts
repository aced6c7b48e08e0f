import { LIMITS } from "@paper-tape/common/tape/limits";
import { type Request, text } from "express";
import type { z } from "zod";

import { nextTurn } from "../slices";
import { Refusal } from "./errors";

/** Room for what a sender may add to each line, such as its result. */
const SPARE_BYTES_PER_LINE = 70;

/** Only collects the text: `parseBody` parses it when its turn comes. */
export const collectBody = text({
  type: "application/json",
  limit: LIMITS.bytes + LIMITS.lines * SPARE_BYTES_PER_LINE,
});

const jsonOf = ({ body }: Request): unknown => {
  if (typeof body !== "string") {
    throw new Refusal(400, "The request needs a body of application/json.");
  }
  try {
    return JSON.parse(body);
  } catch {
    throw new Refusal(400, "The request's body isn't valid JSON.");
  }
};

export const parseBody = async <Body>(
  schema: z.ZodType<Body>,
  request: Request,
): Promise<Body> => {
  await nextTurn();
  const json = jsonOf(request);
  await nextTurn();
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;

  const [issue] = parsed.error.issues;
  throw new Refusal(
    400,
    `${issue?.path.join(".") || "body"}: ${issue?.message}`,
  );
};
