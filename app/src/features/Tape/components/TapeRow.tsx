import { memo, useCallback, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { useTape } from "../hooks/useTape";
import { useRowStyles } from "../styles/useRowStyles";
import { RowBody } from "./RowBody";
import { SwipeActions } from "./SwipeActions";

type TapeRowProps = { onMenu: (index: number) => void };

/** Draws the line at the index that `RowIndexContext` gives. */
export const TapeRow = memo(function TapeRow({ onMenu }: TapeRowProps) {
  const styles = useRowStyles();
  const { isReadOnly } = useTape();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const handleClose = useCallback(() => {
    swipeable.current?.reset();
    setIsSwiped(false);
  }, []);

  return (
    <Swipeable
      ref={swipeable}
      enabled={!isReadOnly}
      overshootRight={false}
      rightThreshold={40}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View style={styles.swipeActions}>
          {isSwiped && <SwipeActions onClose={handleClose} />}
        </View>
      )}
    >
      <RowBody isSwiped={isSwiped} onMenu={onMenu} />
    </Swipeable>
  );
});
