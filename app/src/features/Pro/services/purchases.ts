import { type Entitlement, useEntitlement } from "@/state/entitlement";
import { flushWrites } from "@/state/writeQueue";

import { billing } from "./billing";
import type { Outcome } from "./billingTypes";

export type Request = "buy" | "restore";
export type RequestStatus = Outcome["status"] | "failed";

const changeFor = (outcome: Outcome): Partial<Entitlement> => {
  switch (outcome.status) {
    case "success": {
      const { purchasedAt, transactionId } = outcome;
      return { pro: true, pending: false, purchasedAt, transactionId };
    }
    case "pending":
      return { pending: !useEntitlement.getState().pro };
    case "none":
      return {
        pro: false,
        pending: false,
        purchasedAt: undefined,
        transactionId: undefined,
      };
    default:
      return {};
  }
};

const record = (outcome: Outcome): void => {
  const before = useEntitlement.getState();
  const change = changeFor(outcome);
  const fields = Object.keys(change) as (keyof Entitlement)[];
  if (fields.every((field) => change[field] === before[field])) return;
  useEntitlement.change(change);
  void flushWrites();
};

export const requestPro = async (request: Request): Promise<RequestStatus> => {
  try {
    const outcome = await billing[request]();
    record(outcome);
    return outcome.status;
  } catch {
    return request === "buy" ? "failed" : "unavailable";
  }
};

/** Picks up approvals and refunds. A store that fails changes nothing. */
export const checkPurchase = async (): Promise<void> => {
  const { transactionId, pending } = useEntitlement.getState();
  const outcome = await billing.check().catch(() => undefined);
  const now = useEntitlement.getState();
  // An answer from before a purchase that has since been made must not undo it.
  const isStale =
    outcome?.status === "none" &&
    (now.transactionId !== transactionId || now.pending !== pending);
  if (outcome && !isStale) record(outcome);
};
