import type { LifecycleService } from "@/services/lifecycle";

export interface ManualLifecycle extends LifecycleService {
  resume(): void;
}

export function createManualLifecycle(): ManualLifecycle {
  const listeners = new Set<() => void>();
  return {
    onResume(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    resume: () => listeners.forEach((listener) => listener()),
  };
}
