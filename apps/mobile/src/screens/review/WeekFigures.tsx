import type { WeekReview } from "@hourfern/core/review";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";

import { percentOf } from "./percent";

function Figure({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value ?? "none"}`} className="grow">
      <AppText variant="heading" tone={value ? "accent" : "quiet"}>
        {value ?? "–"}
      </AppText>
      <AppText variant="caption" tone="quiet">
        {label}
      </AppText>
    </Card>
  );
}

export function WeekFigures({ week }: { week: WeekReview }): ReactElement {
  const { tasksDone, doneMin, plannedMin, deadlines } = week;
  const due = deadlines.kept + deadlines.missed.length;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Figure label="Tasks done" value={String(tasksDone)} />
      <Figure
        label="Plan done"
        value={plannedMin > 0 ? `${percentOf(doneMin, plannedMin)}%` : null}
      />
      <Figure label="Deadlines kept" value={due > 0 ? `${deadlines.kept} of ${due}` : null} />
    </View>
  );
}
