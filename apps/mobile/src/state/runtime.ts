import type { Services } from "@/services";

import { createEngine, type Engine } from "./engine";

/** The running app without its screens. Headless runs use it as it is. */
export interface Runtime {
  services: Services;
  engine: Engine;
}

export function createRuntime(services: Services): Runtime {
  const engine = createEngine(services);
  return { services, engine };
}
