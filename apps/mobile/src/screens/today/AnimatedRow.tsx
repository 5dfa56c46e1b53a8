import type { PropsWithChildren, ReactElement } from "react";
import Animated, { FadeIn, LayoutAnimationConfig, LinearTransition } from "react-native-reanimated";

import { motionMs } from "@/theme";

// Reanimated skips both when the device asks for reduced motion.
const ENTER_ANIMATION = FadeIn.duration(motionMs.enter);
const LAYOUT_ANIMATION = LinearTransition.duration(motionMs.enter);

/** The parent of `AnimatedRow`s. Rows of its first render are not animated. */
export function AnimatedRowGroup({ children }: PropsWithChildren): ReactElement {
  return <LayoutAnimationConfig skipEntering>{children}</LayoutAnimationConfig>;
}

/** Fades in on mount, and animates to its new position when the plan changes. */
export function AnimatedRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Animated.View entering={ENTER_ANIMATION} layout={LAYOUT_ANIMATION}>
      {children}
    </Animated.View>
  );
}
