import { Easing } from "react-native-reanimated";

import { motionMs } from "@/theme";

export const ENTER_TIMING = { duration: motionMs.enter, easing: Easing.out(Easing.cubic) };
