import { z } from "zod";

import { STORAGE_KEYS } from "@/device/storageKeys";

import { createStoredState } from "./storedState";

const entitlementSchema = z.object({
  pro: z.boolean(),
  pending: z.boolean(),
  purchasedAt: z.iso.datetime().optional(),
  transactionId: z.string().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The store's last certain answer, so that Pro works offline. */
export const useEntitlement = createStoredState<Entitlement>(
  STORAGE_KEYS.entitlement,
  entitlementSchema,
  { pro: false, pending: false },
);
