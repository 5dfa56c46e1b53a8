import type { DayAgenda } from "@hourfern/core/agenda";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SectionHeading } from "@/components/SectionHeading";
import { dayOffName, loadText } from "@/lib/day-text";
import { useFormat } from "@/lib/use-format";

export function DayHeading({ day }: { day: DayAgenda }): ReactElement {
  const format = useFormat();
  return (
    <View className={`gap-1 pt-2 ${day.entries.length === 0 ? "border-b border-border pb-4" : ""}`}>
      <SectionHeading title={format.day(day.date)} aside={loadText(day)} />
      {day.dayOff && (
        <View className="flex-row items-center gap-1.5">
          <Icon
            name={day.dayOff.reason === "holiday" ? "sparkles-outline" : "airplane-outline"}
            size={16}
            tone="accent"
          />
          <AppText variant="label" weight="medium" tone="accent" className="flex-1">
            {dayOffName(day)}
          </AppText>
        </View>
      )}
    </View>
  );
}
