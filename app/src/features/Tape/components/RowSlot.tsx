import type { FC } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { useRowIndex } from "../hooks/useRowIndex";
import { useTape } from "../hooks/useTape";
import { RowBody } from "./RowBody";

type RowSlotProps = { isSwiped: boolean; onMenu: (index: number) => void };

/**
 * Ties a row to its line. The handlers stay the same functions, so a row that
 * the list reuses for a line like it only gets new figures.
 */
export const RowSlot: FC<RowSlotProps> = ({ isSwiped, onMenu }) => {
  const index = useRowIndex();
  const { dispatch } = useTape();

  // A mouse swipe ends in a click, and a slow one in a long press.
  const handleEdit = useLatestCallback((): void => {
    if (!isSwiped) dispatch({ type: "tap", index });
  });
  const handleMenu = useLatestCallback((): void => {
    if (!isSwiped) onMenu(index);
  });

  return (
    <View testID={`row-${index + 1}`}>
      <RowBody onEdit={handleEdit} onMenu={handleMenu} />
    </View>
  );
};
