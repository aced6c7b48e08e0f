import { useEntitlement } from "./entitlement";
import { useMemory } from "./memory";
import { usePlace } from "./place";
import { useSettings } from "./settings";
import { loadLibrary } from "./sheets/library";

/** Reads what the first screen needs. Safe to run again at any time. */
export const loadState = async (): Promise<void> => {
  await Promise.all([
    useSettings.load(),
    useEntitlement.load(),
    useMemory.load(),
    usePlace.load(),
    loadLibrary(),
  ]);
};
