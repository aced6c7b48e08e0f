import { decimalSchema } from "@paper-tape/common/tape/schema";
import { z } from "zod";

import { STORAGE_KEYS } from "@/device/storageKeys";

import { createStoredState } from "./storedState";

export const useMemory = createStoredState(
  STORAGE_KEYS.memory,
  z.object({ value: decimalSchema }),
  { value: "0" },
);
