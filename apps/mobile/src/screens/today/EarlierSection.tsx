import type { BlockEntry } from "@hourfern/core/agenda";
import { planAgain } from "@hourfern/core/tasks";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { countOf } from "@/lib/labels";
import { useTaskActions } from "@/state/task-actions";

import { AgendaSection } from "./AgendaSection";

export function EarlierSection({ entries }: { entries: readonly BlockEntry[] }): ReactElement {
  const actions = useTaskActions();
  const replan = (): void => {
    const [task, ...others] = new Set(entries.map((entry) => entry.task));
    if (task && others.length === 0) actions.move(task, planAgain());
    else actions.run(planAgain(), `${countOf(others.length + 1, "task")} planned again`);
  };
  return (
    <AgendaSection
      title="Still open from earlier"
      aside={
        <Button variant="plain" label="Plan again" onPress={replan} className="-mx-3.5 -my-2.5" />
      }
      entries={entries}
    />
  );
}
