import { createStore } from "zustand/vanilla";

import type { Runtime } from "@/state/runtime";

interface PausableRuntime {
  runtime: Runtime;
  /** Tells subscribers of changes, those they missed too, until the result is called. */
  follow: () => () => void;
}

/** The same runtime, but silent unless it is followed. Reading its store always gives the present. */
export function pausableRuntime(source: Runtime): PausableRuntime {
  const { store } = source.engine;
  const relay = createStore(store.getState);
  const pass = (): void => relay.setState(store.getState(), true);
  return {
    runtime: {
      ...source,
      engine: { ...source.engine, store: { ...store, subscribe: relay.subscribe } },
    },
    follow() {
      pass();
      return store.subscribe(pass);
    },
  };
}
