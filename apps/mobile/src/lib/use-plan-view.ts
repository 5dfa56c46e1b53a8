import type { PlanView } from "@hourfern/core/agenda";
import { useDeferredValue } from "react";
import { useShallow } from "zustand/react/shallow";

import { useEngineState } from "@/state/runtime-context";

/** The value is deferred, so a tap's toast is painted before the lists render the new plan. */
export function usePlanView(): PlanView {
  const view = useEngineState(
    useShallow(({ records, outlook, now }) => ({ records, outlook, now })),
  );
  return useDeferredValue(view);
}
