import type { Context } from "@hourfern/core/records";
import type { ReactElement } from "react";
import { View } from "react-native";

interface LoadBarProps {
  minutes: Partial<Record<Context, number>>;
  /** The minutes that fill the bar. */
  outOf: number;
  className: string;
}

/** Work and private time as shares of a track. The text beside it has to give the figures. */
export function LoadBar({ minutes, outOf, className }: LoadBarProps): ReactElement {
  const share = (part = 0): `${number}%` => `${(100 * part) / Math.max(outOf, 1)}%`;
  return (
    <View aria-hidden className={`flex-row overflow-hidden rounded-full bg-border ${className}`}>
      <View className="bg-work" style={{ width: share(minutes.work) }} />
      <View className="bg-private" style={{ width: share(minutes.private) }} />
    </View>
  );
}
