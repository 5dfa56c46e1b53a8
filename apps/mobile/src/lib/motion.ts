import { Easing } from "react-native-reanimated";

import { motionMs } from "@/theme";

export const SETTLE = { duration: motionMs.enter, easing: Easing.out(Easing.cubic) };
