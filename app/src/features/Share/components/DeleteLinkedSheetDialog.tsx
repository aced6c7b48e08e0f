import { type FC, useState } from "react";
import { Pressable } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useStore } from "zustand";

import { useLook } from "@/context/LookContext";
import { DeleteSheetDialog } from "@/features/Sheets/components/DeleteSheetDialog";
import { deleteSheet } from "@/state/sheets/library";
import type { SheetStore } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

import { useLinkAction } from "../hooks/useLinkAction";
import { stopLink } from "../services/ownLink";
import { useShareStyles } from "../styles/useShareStyles";
import { Problem } from "./Problem";

type DeleteLinkedSheetDialogProps = {
  sheet: SheetStore;
  onDismiss: () => void;
};

/** The only token that stops a link goes with its sheet, so this offers to. */
export const DeleteLinkedSheetDialog: FC<DeleteLinkedSheetDialogProps> = ({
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

  const deletion = {
    name: sheet.getState().name,
    onDelete: () => deleteSheet(sheet.getState().id),
    onDismiss,
  };

  if (!hasLink) return <DeleteSheetDialog {...deletion} />;
  return (
    <DeleteSheetDialog
      {...deletion}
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
