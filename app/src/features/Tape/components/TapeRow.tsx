import { memo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { useSwipe } from "../hooks/useSwipe";
import { useTape } from "../hooks/useTape";
import { useRowStyles } from "../styles/useRowStyles";
import { RowSlot } from "./RowSlot";
import { SwipeActions } from "./SwipeActions";

type TapeRowProps = { onMenu: (index: number) => void };

/** Draws the line at the index that `RowIndexContext` gives. */
export const TapeRow = memo(function TapeRow({ onMenu }: TapeRowProps) {
  const styles = useRowStyles();
  const { isReadOnly } = useTape();
  const { gesture, slide, isSwiped, handleActionsLayout, closeAtOnce } =
    useSwipe(!isReadOnly);

  return (
    <>
      {isSwiped && (
        <View onLayout={handleActionsLayout} style={styles.swipeActions}>
          <SwipeActions onClose={closeAtOnce} />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={slide}>
          <RowSlot isSwiped={isSwiped} onMenu={onMenu} />
        </Animated.View>
      </GestureDetector>
    </>
  );
});
