import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import type { FC } from "react";
import { Text } from "react-native-paper";

import { ActionButton } from "@/components/ActionButton";
import { Dialog } from "@/components/Dialog";
import type { SheetStore } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

import { useLinkAction } from "../hooks/useLinkAction";
import { useOpenCopy } from "../hooks/useOpenCopy";
import type { LinkVersion } from "../services/snapshots";
import { loadFromLink } from "../services/sync";
import { Problem } from "./Problem";

type ConflictDialogProps = {
  sheet: SheetStore;
  format: NumberFormat;
  theirs: LinkVersion;
  onDismiss: () => void;
  /** The sheet now shows the link's version. */
  onResolved: () => void;
};

export const ConflictDialog: FC<ConflictDialogProps> = ({
  sheet,
  format,
  theirs,
  onDismiss,
  onResolved,
}) => {
  const openCopy = useOpenCopy();

  const resolve = useLinkAction(sheet, async (isCopyWanted: boolean) => {
    const copy = await loadFromLink(sheet, format, theirs, isCopyWanted);
    onResolved();
    if (copy && isCopyWanted) openCopy(copy);
  });

  return (
    <Dialog
      title={t("share.conflict.title")}
      onDismiss={onDismiss}
      actions={
        <>
          <ActionButton
            disabled={resolve.isPending}
            onPress={() => resolve.mutate(false)}
            testID="conflict-reload"
          >
            {t("share.conflict.reload")}
          </ActionButton>
          <ActionButton
            mode="contained"
            disabled={resolve.isPending}
            onPress={() => resolve.mutate(true)}
            testID="conflict-copy"
          >
            {t("share.conflict.saveAsCopy")}
          </ActionButton>
        </>
      }
    >
      <Text variant="bodyLarge">{t("share.conflict.hint")}</Text>
      {resolve.error && <Problem text={resolve.error.message} />}
    </Dialog>
  );
};
