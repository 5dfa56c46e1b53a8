import { EMPTY_TASK_DRAFT, taskDraftSchema } from "@hourfern/core/records";
import { useEffect } from "react";

import { runAfterPaint } from "@/lib/run-after-paint";
import { useRuntime } from "@/state/runtime-context";

/** Builds the schema now, so that the first tap on Add task does not wait for it. */
function warmUpValidation(): void {
  taskDraftSchema.safeParse(EMPTY_TASK_DRAFT);
}

/** Starts the work that the first screen does not need, once that screen has been painted. */
export function useDeferredStartup(isFirstScreenRendered: boolean): void {
  const { account } = useRuntime();
  useEffect(() => {
    if (!isFirstScreenRendered) return;
    const startup = new Promise<void>(runAfterPaint).then(() => {
      warmUpValidation();
      return account.start();
    });
    return () => void startup.then((stopSync) => stopSync());
  }, [isFirstScreenRendered, account]);
}
