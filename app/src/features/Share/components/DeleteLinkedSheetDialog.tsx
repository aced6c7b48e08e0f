import { type FC, useState } from "react";
import { Pressable } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useStore } from "zustand";

import { useLook } from "@/context/ThemeContext";
import {
  DeleteSheetDialog,
  type DeleteSheetDialogProps,
} from "@/features/Sheets/components/DeleteSheetDialog";
import { t } from "@/translations/t";

import { useLinkAction } from "../hooks/useLinkAction";
import { stopLink } from "../services/ownLink";
import { useShareStyles } from "../styles/useShareStyles";
import { Problem } from "./Problem";

/** The only token that stops a link goes with its sheet, so this offers to. */
export const DeleteLinkedSheetDialog: FC<DeleteSheetDialogProps> = ({
  sheet,
  onDismiss,
}) => {
  const styles = useShareStyles();
  const { colors } = useLook();
  const hasLink = useStore(sheet, ({ link }) => link !== undefined);
  const stop = useLinkAction(sheet, () => stopLink(sheet));
  const [shouldStop, setShouldStop] = useState(true);

  const handleStop = (): Promise<boolean> =>
    stop.mutateAsync().then(
      () => true,
      () => false,
    );

  if (!hasLink)
    return <DeleteSheetDialog sheet={sheet} onDismiss={onDismiss} />;
  return (
    <DeleteSheetDialog
      sheet={sheet}
      onDismiss={onDismiss}
      beforeDelete={shouldStop ? handleStop : undefined}
    >
      <Pressable
        role="checkbox"
        aria-checked={shouldStop}
        aria-label={t("share.link.stopWithSheet")}
        onPress={() => setShouldStop(!shouldStop)}
        style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
        testID="delete-stops-link"
      >
        <Icon
          source={shouldStop ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={colors.primary}
        />
        <Text variant="bodyLarge" style={styles.grow}>
          {t("share.link.stopWithSheet")}
        </Text>
      </Pressable>
      {!shouldStop && <Problem text={t("share.link.staysOnline")} />}
      {shouldStop && stop.error && (
        <>
          <Problem text={stop.error.message} />
          <Text style={styles.muted}>{t("share.link.deleteAnyway")}</Text>
        </>
      )}
    </DeleteSheetDialog>
  );
};
