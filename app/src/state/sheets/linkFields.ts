import { snapshotSchema } from "@paper-tape/common/share/snapshot";
import { z } from "zod";

/** What a sheet remembers of the link that shares it, or that it edits. */
export const linkFields = {
  /** The owner's keys. The token alone means that an upload got no answer. */
  link: z
    .object({
      ownerToken: z.string(),
      linkId: z.string().optional(),
      editToken: z.string().optional(),
    })
    .optional(),
  /** The version of the link that these lines grew from. */
  base: z.object({ version: z.int(), digest: z.string() }).optional(),
  /** Digests of uploads that got no answer, and may have arrived all the same. */
  unanswered: z.array(z.string()).optional(),
  /** On a draft: the parts of the link that an editor leaves as they are. */
  draftOf: snapshotSchema.omit({ lines: true }).optional(),
};
