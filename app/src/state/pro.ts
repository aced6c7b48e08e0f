import type { NumberFormat } from "@paper-tape/common/format/numberFormat";

import { DEVICE_FORMAT } from "@/device/locale";

import { useEntitlement } from "./entitlement";
import { type LookChoice, type Settings, useSettings } from "./settings";
import { useCards } from "./sheets/cards";

const FREE_SHEETS = 3;
const FREE_SKINS = ["glass", "paper", "slate"];
const FREE_ACCENTS = ["violet", "blue", "green"];

export const useIsPro = (): boolean => useEntitlement((state) => state.pro);

/** The Widget sheet, drafts of links and unreadable sheets do not count. */
export const canAddSheet = (): boolean =>
  useEntitlement.getState().pro ||
  Object.values(useCards.getState().cards).filter(
    (card) => card.kind === "normal",
  ).length < FREE_SHEETS;

/** The part of a choice that applies. The rest stays stored for when Pro is back. */
export const lookChoiceFor = (
  chosen: LookChoice,
  isPro: boolean,
): LookChoice => {
  if (isPro) return chosen;
  const usual = useSettings.getInitialState();
  return {
    skinId: FREE_SKINS.includes(chosen.skinId) ? chosen.skinId : usual.skinId,
    themeId: undefined,
    accent: FREE_ACCENTS.includes(chosen.accent) ? chosen.accent : usual.accent,
  };
};

const numberFormatFor = (
  chosen: Settings["format"],
  isPro: boolean,
): NumberFormat => (isPro && chosen) || DEVICE_FORMAT;

/** The user's own. A tape in a link has the sender's. */
export const ownFormat = (): NumberFormat =>
  numberFormatFor(useSettings.getState().format, useEntitlement.getState().pro);

export const useNumberFormat = (): NumberFormat =>
  numberFormatFor(
    useSettings((state) => state.format),
    useIsPro(),
  );
