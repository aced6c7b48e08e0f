import { useEffect } from "react";
import { AppState } from "react-native";

import { loadState } from "@/state/load";
import { flushWrites } from "@/state/writeQueue";

/** Saves on leaving, and on return picks up what another tab has stored. */
export const useLifecycle = (): void => {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      // If the reading fails, what is in memory stays good.
      if (status === "active") loadState().catch(() => undefined);
      else void flushWrites();
    });
    return () => subscription.remove();
  }, []);
};
