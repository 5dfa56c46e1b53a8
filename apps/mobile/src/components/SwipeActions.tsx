import { createContext, use, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motionMs } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

type Direction = "right" | "left";

const SLOP = 12;
const COMMIT_DISTANCE = 80;
/** A flick counts as far as it would travel in this many seconds. */
const FLICK_S = 0.05;

/** Also runs under reduced motion, because `direction` must stay set until the click has fired. */
const RETURN_TIMING = { duration: motionMs.exit, reduceMotion: ReduceMotion.Never };

const SwipingContext = createContext(false);

/** Wraps a press handler so that it ignores the click with which a browser ends a swipe. */
export function useUnlessSwiping(): (onPress: () => void) => () => void {
  const swiping = use(SwipingContext);
  return (onPress) => () => {
    if (!swiping) onPress();
  };
}

function Backdrop({ direction, label }: { direction: Direction; label: string }): ReactElement {
  const right = direction === "right";
  const tone = right ? "onAccent" : "accent";
  return (
    <View
      aria-hidden
      className={`absolute inset-0 items-center gap-2 rounded-lg px-4 ${right ? "flex-row bg-accent" : "flex-row-reverse border border-border bg-tint"}`}
    >
      <Icon name={right ? "checkmark-done" : "time-outline"} size={22} tone={tone} />
      <AppText variant="row" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

interface SwipeActionsProps extends Record<Direction, { label: string; run: () => void }> {
  children: ReactNode;
}

/** Follows the finger, and runs the action of that side when let go far enough out. */
export function SwipeActions({ children, ...actions }: SwipeActionsProps): ReactElement {
  const offset = useSharedValue(0);
  const [direction, setDirection] = useState<Direction | null>(null);
  const commit = (side: Direction): void => actions[side].run();

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      if (translationX * offset.get() <= 0) {
        scheduleOnRN(setDirection, translationX > 0 ? "right" : "left");
      }
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const reach = (translationX + velocityX * FLICK_S) * Math.sign(translationX);
      if (completed && reach >= COMMIT_DISTANCE) {
        scheduleOnRN(commit, translationX > 0 ? "right" : "left");
      }
      offset.set(
        withTiming(0, RETURN_TIMING, (finished) => {
          if (finished) scheduleOnRN(setDirection, null);
        }),
      );
    });
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className={direction ? "overflow-hidden rounded-lg" : ""}>
        {direction && <Backdrop direction={direction} label={actions[direction].label} />}
        <Animated.View style={following}>
          <SwipingContext value={direction !== null}>{children}</SwipingContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
