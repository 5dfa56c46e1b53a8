import { EventEmitter } from "node:events";

import type { LifecycleService } from "@/services/lifecycle";

export interface ManualLifecycle extends LifecycleService {
  resume(): void;
  pause(): void;
}

export function createManualLifecycle(): ManualLifecycle {
  const events = new EventEmitter();
  const on = (name: string) => (listener: () => void) => {
    events.on(name, listener);
    return () => void events.off(name, listener);
  };
  return {
    onResume: on("resume"),
    onPause: on("pause"),
    resume: () => void events.emit("resume"),
    pause: () => void events.emit("pause"),
  };
}
