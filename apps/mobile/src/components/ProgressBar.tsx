import type { ReactNode } from "react";
import { View } from "react-native";

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  className?: string;
}

export function ProgressBar({ value, label, className = "" }: Props): ReactNode {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-[6px] overflow-hidden rounded-full bg-border ${className}`}
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
