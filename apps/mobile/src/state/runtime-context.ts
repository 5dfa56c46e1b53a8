import { createContext, use } from "react";
import { useStore } from "zustand";

import type { EngineState } from "./engine";
import type { Runtime } from "./runtime";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("The app was rendered without a runtime");
  return runtime;
}

/** The selector must give a part of the state, and not a new object each time. */
export function useEngineState<T>(select: (state: EngineState) => T): T {
  return useStore(useRuntime().engine.store, select);
}
