import type { EditContext } from "@hourfern/core/records";
import { useMemo } from "react";

import type { Engine } from "@/state/engine";
import { useEngineState, useRuntime } from "@/state/runtime-context";

/** The context for a trial replan. It is a new one each minute, so that the trial runs again. */
export function useEditContext(): EditContext {
  const { engine } = useRuntime();
  const minute = useEngineState((state) => state.now);
  return useMemo(() => createTrialContext(engine, minute), [engine, minute]);
}

function createTrialContext(engine: Engine, earliest: number): EditContext {
  const context = engine.context();
  return { ...context, now: Math.max(context.now, earliest) };
}
