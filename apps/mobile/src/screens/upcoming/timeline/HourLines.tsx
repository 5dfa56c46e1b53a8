import { toWallTime } from "@hourfern/core/time";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { useFormat } from "@/lib/use-format";

import type { Axis } from "./axis";

export function HourLines({ axis }: { axis: Axis }): ReactElement {
  const format = useFormat();
  return (
    <View aria-hidden className="absolute inset-0">
      {axis.hours.map((hour) => (
        <View
          key={hour}
          className="absolute inset-x-0 -mt-5 h-10 flex-row items-center gap-2"
          style={{ top: axis.offsetOf(hour * 60) }}
        >
          <AppText
            variant="caption"
            tone="quiet"
            className={format.hour12 ? "min-w-10" : "min-w-5"}
          >
            {format.hour(hour)}
          </AppText>
          <View className="h-px flex-1 bg-border/60" />
        </View>
      ))}
      {axis.folds.map((fold) => (
        <View
          key={fold.from}
          className="absolute inset-x-0 items-center justify-center"
          style={axis.boxOf(fold)}
        >
          <AppText variant="caption" tone="quiet">
            {`Nothing from ${format.wallTime(toWallTime(fold.from))} to ${format.wallTime(toWallTime(fold.to))}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}
