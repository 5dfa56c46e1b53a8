import type { TodayAgenda } from "@hourfern/core/agenda";
import { formatDuration } from "@hourfern/core/time";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";

export function DayProgress({
  agenda: { done, open, day },
}: {
  agenda: TodayAgenda;
}): ReactElement {
  const total = done.length + open.length;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      {total > 0 && (
        <>
          <AppText variant="label" weight="bold" tone="accent">
            {`${done.length} of ${total} done`}
          </AppText>
          <ProgressBar
            value={done.length / total}
            label="Progress of the day"
            className="min-w-[48px] flex-1"
          />
        </>
      )}
      <AppText variant="label" tone="quiet">
        {`${formatDuration(day.load.freeMin)} free`}
      </AppText>
    </View>
  );
}
