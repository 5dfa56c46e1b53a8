import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface EnteringViewProps {
  effect: "fade" | "rise";
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface SlidingViewProps {
  offsetX: number;
  children: ReactNode;
}
