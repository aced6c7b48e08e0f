import { z } from "zod";

/** What a sheet remembers of the link that shares it. */
export const linkFields = {
  link: z
    .object({ ownerToken: z.string(), linkId: z.string().optional() })
    .optional(),
};
