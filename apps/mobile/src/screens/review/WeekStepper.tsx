import type { WeekReview } from "@hourfern/core/review";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { useFormat } from "@/lib/use-format";

interface WeekStepperProps {
  week: WeekReview;
  weeksBack: number;
  onChange: (weeksBack: number) => void;
}

export function WeekStepper({ week, weeksBack, onChange }: WeekStepperProps): ReactElement {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="heading" aria-live="polite" className="flex-1">
        {format.dateRange(week.from, week.to)}
      </AppText>
      <IconButton
        icon="arrow-back"
        tone="accent"
        label="Earlier week"
        onPress={() => onChange(weeksBack + 1)}
        className="border border-border bg-card"
      />
      <IconButton
        icon="arrow-forward"
        tone="accent"
        label="Later week"
        disabled={weeksBack === 0}
        onPress={() => onChange(weeksBack - 1)}
        className="border border-border bg-card"
      />
    </View>
  );
}
