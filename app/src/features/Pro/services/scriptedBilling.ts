import { z } from "zod";

import { storage } from "@/device/storage";

import type { Billing, Outcome } from "./billingTypes";
import { scriptedAccount } from "./scriptedAccount";

// Not among STORAGE_KEYS, so that a release holds no trace of this store.
const SCRIPT_KEY = "paper-tape/scripted-store";

const answerSchema = z.enum([
  "success",
  "pending",
  "cancelled",
  "unavailable",
  "none",
  "failed",
]);

const scriptSchema = z.object({
  price: z.string().nullable().default("$4.99"),
  buy: answerSchema.default("success"),
  restore: answerSchema.optional(),
  check: answerSchema.default("unavailable"),
});

const readScript = async (): Promise<z.infer<typeof scriptSchema>> =>
  scriptSchema.parse(JSON.parse((await storage.getItem(SCRIPT_KEY)) ?? "{}"));

const play = async (status: z.infer<typeof answerSchema>): Promise<Outcome> => {
  if (status === "failed") throw new Error("The scripted store failed");
  if (status === "none") await scriptedAccount.write("");
  if (status !== "success") return { status };
  const purchasedAt =
    (await scriptedAccount.read()) || new Date().toISOString();
  await scriptedAccount.write(purchasedAt);
  return { status, purchasedAt, transactionId: "scripted" };
};

/** A store that takes no money, for trials and tests: see docs/pro.md. */
export const scriptedBilling: Billing = {
  getPrice: async () => (await readScript()).price,
  buy: async () => play((await readScript()).buy),
  restore: async () =>
    play(
      (await readScript()).restore ??
        ((await scriptedAccount.read()) ? "success" : "none"),
    ),
  check: async () => play((await readScript()).check),
  watch: () => () => undefined,
};
