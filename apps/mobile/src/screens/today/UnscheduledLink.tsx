import { router } from "expo-router";
import type { ReactNode } from "react";

import { Row } from "@/components/Row";
import { countOf } from "@/lib/labels";

import { AnimatedRow } from "./AnimatedRow";

export function UnscheduledLink({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <AnimatedRow>
      <Row
        icon="file-tray-outline"
        label={`${countOf(count, "task")} found no room`}
        onPress={() => router.navigate("/upcoming?show=unscheduled")}
        className="rounded-lg border border-border bg-panel px-3"
      />
    </AnimatedRow>
  );
}
