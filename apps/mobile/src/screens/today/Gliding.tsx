import type { PropsWithChildren, ReactElement } from "react";
import Animated from "react-native-reanimated";

import { ENTER, GLIDE } from "@/lib/motion";

/** Fades in, and moves to its new place when the plan changes. */
export function Gliding({ children }: PropsWithChildren): ReactElement {
  return (
    <Animated.View entering={ENTER} layout={GLIDE}>
      {children}
    </Animated.View>
  );
}
