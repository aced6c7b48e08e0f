import { useEffect } from "react";
import { AppState, Platform } from "react-native";

import { loadState } from "@/state/load";
import { flushWrites } from "@/state/writeQueue";

/** Saves on leaving, and in a browser picks up what another tab has stored. */
export const useLifecycle = (): void => {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") void flushWrites();
      // If the reading fails, what is in memory stays good.
      else if (Platform.OS === "web") loadState().catch(() => undefined);
    });
    return () => subscription.remove();
  }, []);
};
