import { loadHolidays } from "@hourfern/core/holidays";
import type { Moment, Settings } from "@hourfern/core/records";

export interface HolidayCache {
  current(): Moment["holidays"];
  /** Whether `current` is what these settings ask for. */
  fits(settings: Settings): boolean;
  /** False when the file can't be had, as in a browser that is offline. */
  load(settings: Settings): Promise<boolean>;
}

const NONE = "";

function choiceOf({ skipHolidays, holidayCountry, holidayRegion }: Settings): string {
  return skipHolidays && holidayCountry ? `${holidayCountry}/${holidayRegion ?? ""}` : NONE;
}

/** Keeps the chosen country's holidays at hand, since a replan can't wait for a file. */
export function createHolidayCache(): HolidayCache {
  let loaded: { choice: string; holidays: Moment["holidays"] } = {
    choice: NONE,
    holidays: new Map(),
  };
  return {
    current: () => loaded.holidays,
    fits: (settings) => choiceOf(settings) === loaded.choice,
    async load(settings) {
      try {
        loaded = { choice: choiceOf(settings), holidays: await loadHolidays(settings) };
        return true;
      } catch {
        return false;
      }
    },
  };
}
