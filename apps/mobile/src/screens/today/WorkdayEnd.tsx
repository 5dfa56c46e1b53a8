import type { TodayAgenda } from "@hourfern/core/agenda";
import { finishWorkForToday, resumeWork } from "@hourfern/core/tasks";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useTaskActions } from "@/state/task-actions";

import { AnimatedRow } from "./AnimatedRow";

/** "Done for today", and the way back from it. */
export function WorkdayEnd({ work }: Pick<TodayAgenda, "work">): ReactNode {
  const actions = useTaskActions();
  if (work === "none") return null;
  return (
    <AnimatedRow key={work}>
      {work === "ahead" ? (
        <Button
          variant="plain"
          icon="moon-outline"
          label="Done for today"
          onPress={() => actions.run(finishWorkForToday(), "The rest of today’s work has moved on")}
          className="self-center"
        />
      ) : (
        <Notice
          tone="quiet"
          icon="moon-outline"
          title="Work is over for today"
          message="What was left has moved to the days ahead."
        >
          <Button
            variant="secondary"
            label="Resume work"
            onPress={() => actions.run(resumeWork(), "Today’s work hours are open again")}
          />
        </Notice>
      )}
    </AnimatedRow>
  );
}
