import type { TodayAgenda } from "@hourfern/core/agenda";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { useFormat } from "@/lib/use-format";

import { AnimatedRow } from "./AnimatedRow";

/** Stands in for the plan once today has no block ahead. */
export function NothingAhead({
  agenda: { open, done, comesNext },
}: {
  agenda: TodayAgenda;
}): ReactNode {
  const format = useFormat();
  const allDone = open.length === 0 && done.length > 0;
  if (comesNext) {
    const when = format.dayTime(comesNext.start, { inSentence: true });
    return (
      <AnimatedRow>
        <EmptyState
          icon={allDone ? "checkmark-done" : "leaf-outline"}
          title={allDone ? "All done for the day" : "Nothing more today"}
          message={`Next is “${comesNext.task.title}”, ${when}.`}
          action={{ label: "See the days ahead", onPress: () => router.navigate("/upcoming") }}
        />
      </AnimatedRow>
    );
  }
  if (open.length > 0) return null;
  return (
    <AnimatedRow>
      <EmptyState
        icon={allDone ? "checkmark-done" : "sunny-outline"}
        title="Nothing planned — add a task"
        message="Say what needs doing, and Hourfern finds the time for it."
        action={{ label: "Add a task", onPress: () => router.push("/editor") }}
      />
    </AnimatedRow>
  );
}
