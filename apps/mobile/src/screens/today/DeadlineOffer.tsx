import { savableDeadlines } from "@hourfern/core/advice";
import { changeSettings, type Records } from "@hourfern/core/records";
import type { ReactNode } from "react";

import { Row } from "@/components/Row";
import { countOf } from "@/lib/labels";
import { useDebouncedResult } from "@/lib/use-debounced-result";
import { useRuntime } from "@/state/runtime-context";
import { useTaskActions } from "@/state/task-actions";

import { AnimatedRow } from "./AnimatedRow";

export function DeadlineOffer({ records }: { records: Records }): ReactNode {
  const { engine } = useRuntime();
  const actions = useTaskActions();
  // The count takes a trial replan, for which no tap should wait.
  const count = useDebouncedResult(records, (debouncedRecords) =>
    savableDeadlines(debouncedRecords, engine.context()),
  );
  if (!count || records.settings.protectDeadlines) return null;
  return (
    <AnimatedRow>
      <Row
        icon="shield-checkmark-outline"
        tone="accent"
        chevron
        label={`${countOf(count, "deadline")} can still be met`}
        hint="Protect deadlines: move tasks forward where that saves one"
        onPress={() =>
          actions.run(
            changeSettings({ protectDeadlines: true }),
            "Deadlines are protected from now on",
          )
        }
        className="rounded-lg border border-accent/20 bg-tint px-3"
      />
    </AnimatedRow>
  );
}
