import type { ReactElement } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motionMs } from "@/theme";

import type { SwipeGestureProps } from "./swipe-gesture-props";
import { ACTIVATION_DISTANCE, getSwipeDirection, isSwipeCommitted } from "./swipe-rules";

export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

const RETURN_TIMING = { duration: motionMs.exit };

/** Moves `children` with a horizontal drag, on the UI thread. */
export function SwipeGesture({
  onDirectionChange,
  onCommit,
  children,
}: SwipeGestureProps): ReactElement {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .withTestId("swipe")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      if (translationX * offset.get() <= 0) {
        scheduleOnRN(onDirectionChange, getSwipeDirection(translationX));
      }
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && isSwipeCommitted(translationX, velocityX)) {
        scheduleOnRN(onCommit, getSwipeDirection(translationX));
      }
      offset.set(
        withTiming(0, RETURN_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(onDirectionChange, null);
        }),
      );
    });
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
