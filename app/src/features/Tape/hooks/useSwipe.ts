import { useCallback, useMemo, useState } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SWIPE_WIDTH } from "../styles/useRowStyles";

const SLOP = 10;
/** A shorter drag, its speed included, leaves the row as it was. */
const DECISIVE_DRAG = 40;
const FLING_SECONDS = 0.05;
const SETTLE = { duration: 200 };

type Swipe = {
  gesture: ComposedGesture;
  slide: AnimatedStyle<ViewStyle>;
  /** From the start of a drag until the row is back in its place. */
  isSwiped: boolean;
  /** The row slides as far as its actions are wide. */
  handleActionsLayout: (event: LayoutChangeEvent) => void;
  closeAtOnce: () => void;
};

/**
 * Slides a row to the left. Not the library's Swipeable, whose extra views in
 * every row are laid out again whenever a figure changes.
 */
export const useSwipe = (isEnabled: boolean): Swipe => {
  const [isSwiped, setIsSwiped] = useState(false);
  const reach = useSharedValue(SWIPE_WIDTH);
  /** From 0, closed, to 1, open. */
  const openness = useSharedValue(0);
  const wasOpen = useSharedValue(false);

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: -openness.get() * reach.get() }],
  }));

  const gesture = useMemo(() => {
    const settle = (isOpen: boolean): void => {
      "worklet";
      openness.set(
        withTiming(isOpen ? 1 : 0, SETTLE, (hasArrived) => {
          if (hasArrived && !isOpen) scheduleOnRN(setIsSwiped, false);
        }),
      );
    };
    const drag = Gesture.Pan()
      .enabled(isEnabled)
      .activeOffsetX([-SLOP, SLOP])
      .onStart(() => {
        wasOpen.set(openness.get() > 0.5);
        scheduleOnRN(setIsSwiped, true);
      })
      .onChange(({ changeX }) => {
        openness.set(clamp(openness.get() - changeX / reach.get(), 0, 1));
      })
      .onEnd(({ translationX, velocityX }) => {
        const thrown = translationX + velocityX * FLING_SECONDS;
        settle(Math.abs(thrown) < DECISIVE_DRAG ? wasOpen.get() : thrown < 0);
      });
    const tap = Gesture.Tap()
      .enabled(isSwiped)
      .onStart(() => settle(false));
    return Gesture.Race(drag, tap);
  }, [isEnabled, isSwiped, openness, reach, wasOpen]);

  const closeAtOnce = useCallback(() => {
    openness.set(0);
    setIsSwiped(false);
  }, [openness]);

  return {
    gesture,
    slide,
    isSwiped,
    handleActionsLayout: ({ nativeEvent }) =>
      reach.set(nativeEvent.layout.width || SWIPE_WIDTH),
    closeAtOnce,
  };
};
