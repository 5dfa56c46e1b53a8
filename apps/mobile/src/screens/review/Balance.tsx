import type { WeekReview } from "@hourfern/core/review";
import { formatDuration } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { LoadBar } from "@/components/LoadBar";

import { LegendItem } from "./LegendItem";
import { Panel } from "./Panel";
import { percentOf } from "./percent";

export function Balance({ week: { doneMin, doneMinBy } }: { week: WeekReview }): ReactNode {
  if (doneMin === 0) return null;
  return (
    <Panel title="Balance" aside={`${percentOf(doneMinBy.work, doneMin)}% work`}>
      <LoadBar minutes={doneMinBy} outOf={doneMin} className="h-[10px]" />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem swatch="bg-work" label={`${formatDuration(doneMinBy.work)} work`} />
        <LegendItem swatch="bg-private" label={`${formatDuration(doneMinBy.private)} private`} />
      </View>
    </Panel>
  );
}
