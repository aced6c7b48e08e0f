import type { FC } from "react";
import { Text } from "react-native-paper";

import { ActionButton } from "@/components/ActionButton";
import { Dialog } from "@/components/Dialog";
import { deleteSheet } from "@/state/sheets/library";
import type { SheetStore } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

import { useLinkAction } from "../hooks/useLinkAction";
import { useOpenCopy } from "../hooks/useOpenCopy";
import { isProblem } from "../services/linkError";
import { keepCopy } from "../services/sync";
import { Problem } from "./Problem";

type SaveFailedDialogProps = {
  draft: SheetStore;
  error: Error;
  onDismiss: () => void;
};

export const SaveFailedDialog: FC<SaveFailedDialogProps> = ({
  draft,
  error,
  onDismiss,
}) => {
  const openCopy = useOpenCopy();
  const isGone = isProblem(error, "gone");

  const rescue = useLinkAction(draft, async () => {
    openCopy(await keepCopy(draft));
    await deleteSheet(draft.getState().id);
  });

  return (
    <Dialog
      title={t("share.shared.cannotSave")}
      onDismiss={onDismiss}
      actions={
        <>
          <ActionButton onPress={onDismiss} testID="save-failed-close">
            {t("general.close")}
          </ActionButton>
          {isGone && (
            <ActionButton
              mode="contained"
              disabled={rescue.isPending}
              onPress={() => rescue.mutate()}
              testID="conflict-copy"
            >
              {t("share.conflict.saveAsCopy")}
            </ActionButton>
          )}
        </>
      }
    >
      <Problem text={(rescue.error ?? error).message} />
      <Text variant="bodyLarge">
        {t(isGone ? "share.shared.keepHint" : "share.shared.draftKept")}
      </Text>
    </Dialog>
  );
};
