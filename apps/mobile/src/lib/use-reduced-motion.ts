import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export const useReducedMotion = create<boolean>((setState) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setState);
  AccessibilityInfo.addEventListener("reduceMotionChanged", setState);
  return false;
});
