import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { shadows } from "@/theme";

interface Props extends ViewProps {
  padded?: boolean;
  highlighted?: boolean;
}

export function Card({
  padded = true,
  highlighted,
  className = "",
  style,
  ...props
}: Props): ReactNode {
  const edge = highlighted ? "border-accent" : "border-border";
  return (
    <View
      className={`rounded-lg border bg-card ${edge} ${padded ? "p-3" : ""} ${className}`}
      style={[shadows.card, style]}
      {...props}
    />
  );
}
