import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function lightHaptic(): void {
  // A device without a motor refuses, and the action it accompanies has still happened.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
