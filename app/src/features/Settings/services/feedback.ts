import Constants from "expo-constants";
import { Platform } from "react-native";

import { writeClipboard } from "@/device/clipboard";
import { openMailDraft } from "@/device/mail";
import { useEntitlement } from "@/state/entitlement";
import { showNotice } from "@/state/notices";
import { ownFormat } from "@/state/pro";
import { useSettings } from "@/state/settings";
import { t } from "@/translations/t";

/** Holds nothing from a sheet, and nothing that tells one user from another. */
const diagnosticText = (): string => {
  const { pro } = useEntitlement.getState();
  const { mode, skinId, themeId, accent, sound, haptics, angle } =
    useSettings.getState();
  const { grouping, decimalSep, groupSep, decimals } = ownFormat();
  const system =
    Platform.OS === "web" ? "web" : `${Platform.OS} ${Platform.Version}`;
  return [
    `${t("general.appName")} ${Constants.expoConfig?.version}`,
    `System: ${system}`,
    `Pro: ${pro}`,
    `Look: ${mode}, ${skinId}, ${themeId ?? "standard"}, ${accent.startsWith("#") ? "custom" : accent}`,
    `Keys: sound ${sound}, haptics ${haptics}, ${angle}`,
    `Numbers: ${grouping}, decimal "${decimalSep}", group "${groupSep}", ${decimals} places`,
  ].join("\n");
};

export const sendFeedback = async (): Promise<void> => {
  const address = process.env.EXPO_PUBLIC_FEEDBACK_EMAIL;
  const text = diagnosticText();
  const isOpened =
    address &&
    (await openMailDraft({
      to: address,
      subject: t("settings.feedback.subject"),
      body: `\n\n${text}`,
    }).catch(() => false));
  if (isOpened) return;

  const isCopied = await writeClipboard(text).catch(() => false);
  if (!isCopied) showNotice(t("general.copyFailed"));
  else if (address) showNotice(t("settings.feedback.copiedFor", { address }));
  else showNotice(t("settings.feedback.copied"));
};
