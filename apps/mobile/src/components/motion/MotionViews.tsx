import { useEffect, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { motionMs, sizes } from "@/theme";

import type { EnteringViewProps, SlidingViewProps } from "./motion-props";

const ENTER_TIMING = { duration: motionMs.enter, easing: Easing.out(Easing.cubic) };
const RISE_DISTANCE = sizes.riseDistance;

/** Plays `effect` once, on mount. */
export function EnteringView({ effect, style, children }: EnteringViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, ENTER_TIMING)), [progress]);
  const animatedStyle = useAnimatedStyle(() =>
    effect === "fade"
      ? { opacity: progress.get() }
      : { transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }] },
  );
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

/** Animates each change of `offsetX`. */
export function SlidingView({ offsetX, children }: SlidingViewProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offsetX, ENTER_TIMING) }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
