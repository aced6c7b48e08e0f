import { z } from "zod";

import { STORAGE_KEYS } from "@/device/storageKeys";

import { createStoredState } from "./storedState";

/** Where the user was, so that a restart goes back there. */
export const usePlace = createStoredState(
  STORAGE_KEYS.place,
  z.object({ openSheetId: z.string().optional() }),
  {},
);
