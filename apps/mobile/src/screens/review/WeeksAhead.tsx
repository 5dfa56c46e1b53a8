import type { LoadAhead } from "@hourfern/core/review";
import { formatDuration } from "@hourfern/core/time";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ContextChip } from "@/components/Badge";
import { LoadBar } from "@/components/LoadBar";

import { Panel } from "./Panel";

export function WeeksAhead({ loads }: { loads: readonly LoadAhead[] }): ReactElement {
  return (
    <Panel title="The next two weeks">
      {loads.map(({ context, plannedMin, availableMin, unscheduledMin }) => (
        <View key={context} className="gap-1.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <ContextChip context={context} />
            <AppText variant="label" tone="quiet" className="max-w-full">
              {availableMin > 0
                ? `${formatDuration(plannedMin)} planned of ${formatDuration(availableMin)}`
                : "No open hours"}
            </AppText>
          </View>
          <LoadBar minutes={{ [context]: plannedMin }} outOf={availableMin} className="h-[10px]" />
          {unscheduledMin > 0 && (
            <AppText variant="label" weight="medium" tone="risk">
              {`${formatDuration(unscheduledMin)} more found no room`}
            </AppText>
          )}
        </View>
      ))}
    </Panel>
  );
}
