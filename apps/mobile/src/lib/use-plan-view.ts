import type { PlanView } from "@hourfern/core/agenda";
import { useIsFocused } from "expo-router";
import { useDeferredValue } from "react";
import { useShallow } from "zustand/react/shallow";

import { useEngineState } from "@/state/runtime-context";

/** The current plan. A screen behind another one catches up only after that one has answered. */
export function usePlanView(): PlanView {
  const view = useEngineState(
    useShallow(({ records, outlook, now }) => ({ records, outlook, now })),
  );
  const deferred = useDeferredValue(view);
  return useIsFocused() ? view : deferred;
}
