import { useNavigation } from "@react-navigation/native";
import type { FC } from "react";

import { ActionButton } from "@/components/ActionButton";
import type { TapeStore } from "@/features/Tape/hooks/useTape";
import { showNotice } from "@/state/notices";
import { canAddSheet } from "@/state/pro";
import { copyToNewSheet } from "@/state/sheets/actions";
import { t } from "@/translations/t";

import { useOpenCopy } from "../hooks/useOpenCopy";

type SaveCopyButtonProps = {
  name: string;
  store: TapeStore;
  mode: "text" | "contained";
};

export const SaveCopyButton: FC<SaveCopyButtonProps> = ({
  name,
  store,
  mode,
}) => {
  const navigation = useNavigation();
  const openCopy = useOpenCopy();

  const handlePress = (): void => {
    // A second tap can land before the next screen has slid in.
    if (!navigation.isFocused()) return;
    if (!canAddSheet()) return navigation.navigate("Pro");
    openCopy(copyToNewSheet(name, store.getState().state));
    showNotice(t("share.shared.copySaved"));
  };

  return (
    <ActionButton mode={mode} onPress={handlePress} testID="save-copy">
      {t("share.shared.saveCopy")}
    </ActionButton>
  );
};
