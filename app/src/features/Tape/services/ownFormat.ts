import type { NumberFormat } from "@paper-tape/common/format/numberFormat";

import { useEntitlement } from "@/state/entitlement";
import { numberFormatFor } from "@/state/pro";
import { useSettings } from "@/state/settings";

/** For the clipboard. The tape's format won't do: in a link, it is the sender's. */
export const ownFormat = (): NumberFormat =>
  numberFormatFor(useSettings.getState().format, useEntitlement.getState().pro);
