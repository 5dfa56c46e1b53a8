import type { AriaAttributes, ReactNode } from "react";
import type { AccessibilityProps } from "react-native";

type AriaProps = Pick<AccessibilityProps, keyof AccessibilityProps & keyof AriaAttributes>;

export interface TappableProps
  extends
    AriaProps,
    Pick<AccessibilityProps, "role" | "accessibilityActions" | "onAccessibilityAction"> {
  className?: string;
  style?: { left?: number; width?: number; minWidth?: number };
  disabled?: boolean;
  onPress?: () => void;
  onFocus?: () => void;
  onBlur?: () => void;
  children?: ReactNode;
}

export function getTappableClassName({ disabled, className = "" }: TappableProps): string {
  return `active:opacity-60 ${disabled ? "opacity-50" : ""} ${className}`;
}
