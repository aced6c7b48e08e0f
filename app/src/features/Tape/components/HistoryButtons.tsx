import { canRedo, canUndo } from "@paper-tape/common/tape/state";
import type { FC } from "react";

import { IconAction } from "@/components/IconAction";
import { t } from "@/translations/t";

import { useTape, useTapeValue } from "../hooks/useTape";

/** Undo and redo, for the header of a Calculator. */
export const HistoryButtons: FC = () => {
  const { dispatch } = useTape();
  const hasPast = useTapeValue(canUndo);
  const hasFuture = useTapeValue(canRedo);

  return (
    <>
      <IconAction
        icon="undo"
        label={t("general.undo")}
        isDisabled={!hasPast}
        onPress={() => dispatch({ type: "undo" })}
        testID="undo"
      />
      <IconAction
        icon="redo"
        label={t("tape.redo")}
        isDisabled={!hasFuture}
        onPress={() => dispatch({ type: "redo" })}
        testID="redo"
      />
    </>
  );
};
