import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { getTappableClassName, type TappableProps } from "./tappable-props";

/** The base of everything that can be pressed. */
export function Tappable({ role = "button", ...props }: TappableProps): ReactNode {
  return <Pressable {...props} role={role} className={getTappableClassName(props)} />;
}
