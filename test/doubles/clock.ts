import type { ClockService } from "@/services/clock";

export interface ManualClock extends ClockService {
  zone: string;
  /** Jumps to a moment, as a device does when it wakes, and runs the timers that are due. */
  set(epochMs: number): void;
  advance(ms: number): void;
}

export function createManualClock(start: number, zone: string): ManualClock {
  let now = start;
  const timers = new Set<{ dueAt: number; run: () => void }>();
  const clock: ManualClock = {
    zone,
    now: () => now,
    deviceZone: () => clock.zone,
    after(delayMs, run) {
      const timer = { dueAt: now + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    set(epochMs) {
      now = epochMs;
      const due = [...timers].filter(({ dueAt }) => dueAt <= now).sort((a, b) => a.dueAt - b.dueAt);
      for (const timer of due) if (timers.delete(timer)) timer.run();
    },
    advance: (ms) => clock.set(now + ms),
  };
  return clock;
}
