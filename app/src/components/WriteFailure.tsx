import type { FC } from "react";
import { Text } from "react-native";

import { useWriteStatus } from "@/state/writeQueue";
import { t } from "@/translations/t";

import { useOverlayStyles } from "./styles/useOverlayStyles";

/** Stays for as long as there is work that is only in memory. */
export const WriteFailure: FC = () => {
  const styles = useOverlayStyles();
  const hasFailed = useWriteStatus((state) => state.hasFailed);

  if (!hasFailed) return null;
  return (
    <Text role="alert" aria-live="assertive" style={styles.writeFailure}>
      {t("general.writeFailed")}
    </Text>
  );
};
