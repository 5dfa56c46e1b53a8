import type { ClockService } from "@/services/clock";

export interface ReminderOptions {
  clock: ClockService;
  /** Whether the entry point calls `defineHeadlessTasks`, which answers for a closed app. */
  hasHeadlessTasks: boolean;
}
