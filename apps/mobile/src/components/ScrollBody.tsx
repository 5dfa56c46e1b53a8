import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** Scrolling content whose buttons work at the first tap while the keyboard is open. */
export function ScrollBody(props: ScrollViewProps): ReactNode {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
