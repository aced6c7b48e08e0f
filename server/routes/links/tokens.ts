import { createHash, createHmac, randomBytes } from "node:crypto";

export const newLinkId = (): string => randomBytes(16).toString("base64url");

export const newOwnerToken = (): string =>
  randomBytes(32).toString("base64url");

/** Derived, so that a repeated POST gets it again without its being stored. */
export const editTokenOf = (ownerToken: string, linkId: string): string =>
  createHmac("sha256", ownerToken).update(linkId).digest("base64url");

/** Tokens are long and random, so a fast hash is enough to hide them. */
export const hashOf = (token: string): string =>
  createHash("sha256").update(token).digest("hex");
