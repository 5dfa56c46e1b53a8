import { getCalendars } from "expo-localization";

import type { ClockService } from "@/services/clock";

export const clock: ClockService = {
  now: () => Date.now(),
  deviceZone: () => getCalendars()[0].timeZone ?? "UTC",
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
