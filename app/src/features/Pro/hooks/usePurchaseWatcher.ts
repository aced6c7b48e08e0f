import { useEffect } from "react";

import { onForeground } from "@/device/foreground";

import { billing } from "../services/billing";
import { checkPurchase } from "../services/purchases";

/** Asks the store at launch, on return to the app, and when it has news. */
export const usePurchaseWatcher = (): void => {
  useEffect(() => {
    const check = (): void => void checkPurchase();
    const stopWatching = billing.watch(check);
    const stopListening = onForeground(check);
    check();
    return () => {
      stopWatching();
      stopListening();
    };
  }, []);
};
