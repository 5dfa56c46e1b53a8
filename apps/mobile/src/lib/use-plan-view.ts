import type { PlanView } from "@hourfern/core/agenda";
import { useShallow } from "zustand/react/shallow";

import { useEngineState } from "@/state/runtime-context";

export function usePlanView(): PlanView {
  return useEngineState(useShallow(({ records, outlook, now }) => ({ records, outlook, now })));
}
