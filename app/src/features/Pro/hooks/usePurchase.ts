import { useEffect, useState } from "react";

import { useEntitlement } from "@/state/entitlement";

import { billing } from "../services/billing";
import {
  type Request,
  requestPro,
  type RequestStatus,
} from "../services/purchases";

type PurchaseFlow = {
  /** Undefined while it loads, and null when the store has none to give. */
  price: string | null | undefined;
  running: Request | undefined;
  status: RequestStatus | "owned" | "restored" | undefined;
  run: (request: Request) => Promise<void>;
};

export const usePurchase = (): PurchaseFlow => {
  const isPro = useEntitlement((state) => state.pro);
  const isPending = useEntitlement((state) => state.pending);
  const [price, setPrice] = useState<string | null>();
  const [running, setRunning] = useState<Request>();
  const [last, setLast] = useState<{
    request: Request;
    status: RequestStatus;
  }>();

  const run = async (request: Request): Promise<void> => {
    setRunning(request);
    setLast(undefined);
    setLast({ request, status: await requestPro(request) });
    setRunning(undefined);
  };

  // A store that was out of reach may be back after the next request.
  useEffect(() => {
    if (isPro || price || running) return;
    billing.getPrice().then(setPrice, () => setPrice(null));
  }, [isPro, price, running]);

  // The entitlement can change after a request, so it has the last word.
  const statusNow = (): PurchaseFlow["status"] => {
    if (isPro && last?.status !== "success") return "owned";
    if (isPro) return last?.request === "restore" ? "restored" : "success";
    if (last && last.status !== "success" && last.status !== "pending")
      return last.status;
    if (isPending) return "pending";
    return price === null && !running ? "unavailable" : undefined;
  };

  return { price, running, status: statusNow(), run };
};
