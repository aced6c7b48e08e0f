import type { TapeAction } from "@paper-tape/common/tape/reducer";
import { type FC, useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";

import { ActionButton } from "@/components/ActionButton";
import { Header } from "@/components/Header";
import { Calculator } from "@/features/Tape/components/Calculator";
import { HistoryButtons } from "@/features/Tape/components/HistoryButtons";
import { useNumberFormat } from "@/state/pro";
import { dispatchToSheet } from "@/state/sheets/actions";
import type { SheetStore } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

import { useLinkAction } from "../hooks/useLinkAction";
import { closeDraft } from "../services/drafts";
import { type LinkAccess, saveToLink } from "../services/sync";
import { useShareStyles } from "../styles/useShareStyles";
import { ConflictDialog } from "./ConflictDialog";
import { SaveCopyButton } from "./SaveCopyButton";
import { SaveFailedDialog } from "./SaveFailedDialog";

type LinkEditorProps = {
  draft: SheetStore;
  access: LinkAccess;
  /** The draft holds edits from an earlier visit. */
  isResumed: boolean;
};

export const LinkEditor: FC<LinkEditorProps> = ({
  draft,
  access,
  isResumed,
}) => {
  const styles = useShareStyles();
  const ownFormat = useNumberFormat();
  const name = useStore(draft, (sheet) => sheet.name);
  const format = useStore(draft, (sheet) => sheet.draftOf?.format ?? ownFormat);
  const [savedTape, setSavedTape] = useState(
    isResumed ? undefined : draft.getState().state.tape,
  );
  const hasEdits = useStore(draft, ({ state }) => state.tape !== savedTape);

  const save = useLinkAction(draft, async () => {
    const { tape } = draft.getState().state;
    const conflict = await saveToLink(draft, format, access);
    if (!conflict) setSavedTape(tape);
    return conflict;
  });
  const status = hasEdits ? "unsaved" : save.isSuccess ? "saved" : "unchanged";

  const dispatch = useCallback(
    (action: TapeAction) => dispatchToSheet(draft, action),
    [draft],
  );

  const handleResolved = (): void => {
    setSavedTape(draft.getState().state.tape);
    save.reset();
  };

  // If storage fails, the next opening of the link closes it.
  useEffect(() => () => void closeDraft(draft).catch(() => undefined), [draft]);

  const header = (
    <>
      <Header title={name}>
        <HistoryButtons />
      </Header>
      <View style={styles.editorBar}>
        <Text
          aria-live="polite"
          style={styles.editorStatus}
          testID="shared-status"
        >
          {t(`share.shared.${status}`)}
        </Text>
        <SaveCopyButton name={name} store={draft} mode="text" />
        <ActionButton
          mode="contained"
          loading={save.isPending}
          disabled={save.isPending || !hasEdits}
          onPress={() => save.mutate()}
          testID="shared-save"
        >
          {t("general.save")}
        </ActionButton>
      </View>
    </>
  );

  return (
    <>
      <Calculator
        store={draft}
        dispatch={dispatch}
        format={format}
        header={header}
      />
      {save.data && (
        <ConflictDialog
          sheet={draft}
          format={format}
          theirs={save.data}
          onDismiss={save.reset}
          onResolved={handleResolved}
        />
      )}
      {save.error && (
        <SaveFailedDialog
          draft={draft}
          error={save.error}
          onDismiss={save.reset}
        />
      )}
    </>
  );
};
