import { z } from "zod";

import { STORAGE_KEYS } from "@/device/storageKeys";

import { createStoredState } from "./storedState";

export const useEntitlement = createStoredState(
  STORAGE_KEYS.entitlement,
  z.object({
    pro: z.boolean(),
    pending: z.boolean(),
    purchasedAt: z.iso.datetime().optional(),
    transactionId: z.string().optional(),
  }),
  { pro: false, pending: false },
);
