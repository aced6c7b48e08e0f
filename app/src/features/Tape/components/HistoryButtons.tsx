import { canRedo, canUndo } from "@paper-tape/common/tape/state";
import type { FC } from "react";

import { IconAction } from "@/components/IconAction";
import { t } from "@/translations/t";

import { useTape, useTapeValue } from "../hooks/useTape";

type HistoryButtonProps = { type: "undo" | "redo" };

const HistoryButton: FC<HistoryButtonProps> = ({ type }) => {
  const { dispatch } = useTape();
  const isPossible = useTapeValue(type === "undo" ? canUndo : canRedo);

  return (
    <IconAction
      icon={type}
      label={t(`general.${type}`)}
      isDisabled={!isPossible}
      onPress={() => dispatch({ type })}
      testID={type}
    />
  );
};

/** For the header of a Calculator. */
export const HistoryButtons: FC = () => (
  <>
    <HistoryButton type="undo" />
    <HistoryButton type="redo" />
  </>
);
