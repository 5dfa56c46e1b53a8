import { Easing, FadeIn, LinearTransition } from "react-native-reanimated";

import { motionMs } from "@/theme";

// Reanimated skips all of these by itself when the device asks for reduced motion.
export const ENTER = FadeIn.duration(motionMs.enter);
export const GLIDE = LinearTransition.duration(motionMs.enter);
export const SETTLE = { duration: motionMs.enter, easing: Easing.out(Easing.cubic) };
