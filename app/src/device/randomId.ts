import { getRandomValues } from "expo-crypto";

/** 128 random bits as hex. Browsers withhold `randomUUID` on plain http. */
export const randomId = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
