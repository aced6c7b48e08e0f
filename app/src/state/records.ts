import type { z } from "zod";

const FORMAT_VERSION = 1;

export const encodeRecord = (fields: object): string =>
  JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields });

/** Undefined for a record that is damaged, or from a newer format. */
export const decodeRecord = <Fields>(
  text: string,
  schema: z.ZodType<Fields>,
): Fields | undefined => {
  try {
    const json = JSON.parse(text) as { formatVersion?: unknown };
    return json.formatVersion === FORMAT_VERSION
      ? schema.parse(json)
      : undefined;
  } catch {
    return undefined;
  }
};
