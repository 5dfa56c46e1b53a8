import { EMPTY_TASK_DRAFT, taskDraftSchema } from "@hourfern/core/records";
import { useEffect } from "react";

import { useRuntime } from "@/state/runtime-context";

/** A timer and not an animation frame, which a tab that was opened in the background never gets. */
const PAINT_DELAY_MS = 100;

/** Builds the schema now, so that the first tap on Add task does not wait for it. */
function warmUpValidation(): void {
  taskDraftSchema.safeParse(EMPTY_TASK_DRAFT);
}

/** Starts the work that the first screen does not need, once that screen has been painted. */
export function useDeferredStartup(isFirstScreenRendered: boolean): void {
  const { account, reminders, widgets } = useRuntime();
  useEffect(() => {
    if (!isFirstScreenRendered) return;
    let stopSync: (() => void) | undefined;
    const timer = setTimeout(() => {
      void reminders.refresh();
      void widgets.refresh();
      warmUpValidation();
      stopSync = account.start();
    }, PAINT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stopSync?.();
    };
  }, [isFirstScreenRendered, account, reminders, widgets]);
}
