import { Alert } from "react-native";

import { t } from "@/translations/t";

/** Asks first: Back is also how people put the keyboard away. */
export const confirmDiscard = (onDiscard: () => void): void =>
  Alert.alert(
    t("general.discardTitle"),
    undefined,
    [
      { text: t("general.keepEditing"), style: "cancel" },
      { text: t("general.discard"), style: "destructive", onPress: onDiscard },
    ],
    { cancelable: true },
  );
