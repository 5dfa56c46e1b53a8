import { finishShownBlock, stillPlanned } from "@hourfern/core/reminders";
import { useEffect, useEffectEvent } from "react";

import { goToTab, useOpenTask } from "@/lib/navigation";
import type { ReminderResponse } from "@/services/reminders";
import { useRuntime } from "@/state/runtime-context";
import { useTaskActions } from "@/state/task-actions";

/** Answers a tap on a reminder just as the same tap on Today would be, Undo included. */
export function useReminderResponses(): void {
  const { engine, reminders } = useRuntime();
  const actions = useTaskActions();
  const openTask = useOpenTask();

  const answer = useEffectEvent(({ action, block }: ReminderResponse): void => {
    if (!block) return goToTab("/");
    if (action === "open") return openTask(block.taskId);

    const { records } = engine.store.getState();
    const entry = stillPlanned(records, block);
    if (entry) return action === "done" ? actions.finishBlock(entry) : actions.notNow(entry);

    // The block has been missed or moved since the reminder came, and a Done still counts.
    const context = engine.context();
    const finish = finishShownBlock(block, context.now);
    if (action === "done" && finish(records, context).length > 0) {
      actions.run(finish, `“${records.task.get(block.taskId)?.title}” ticked off`);
    }
  });

  useEffect(() => reminders.onResponse((response) => answer(response)), [reminders]);
}
