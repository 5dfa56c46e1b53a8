import type { TodayAgenda } from "@hourfern/core/agenda";
import { formatDuration } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";

export function DayProgress({ agenda: { done, open, day } }: { agenda: TodayAgenda }): ReactNode {
  const total = done.length + open.length;
  if (total === 0 && day.load.freeMin === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {total === 0 ? (
        <Icon name="leaf-outline" size={16} />
      ) : (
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
