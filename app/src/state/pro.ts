import type { NumberFormat } from "@paper-tape/common/format/numberFormat";

import { DEVICE_FORMAT } from "@/device/locale";

import { useEntitlement } from "./entitlement";
import { type Settings, useSettings } from "./settings";
import { useCards } from "./sheets/cards";

const FREE_SHEETS = 3;

export const useIsPro = (): boolean => useEntitlement((state) => state.pro);

/** The Widget sheet, drafts of links and unreadable sheets do not count. */
export const canAddSheet = (): boolean =>
  useEntitlement.getState().pro ||
  Object.values(useCards.getState().cards).filter(
    (card) => card.kind === "normal",
  ).length < FREE_SHEETS;

export const numberFormatFor = (
  chosen: Settings["format"],
  isPro: boolean,
): NumberFormat => (isPro && chosen) || DEVICE_FORMAT;

export const useNumberFormat = (): NumberFormat =>
  numberFormatFor(
    useSettings((state) => state.format),
    useIsPro(),
  );
