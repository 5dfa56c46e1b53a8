import { toInstant } from "../time";
import type { Settings } from "./settings";

/** What a new record holds until saving it gives it an owner and a stamp. */
export const UNSTAMPED = { userId: null, updatedAt: toInstant(0) } as const;

/** Also the values of these fields in synced or restored settings that lack them. */
export const OPTIONAL_SETTINGS_DEFAULTS = {
  holidayRegion: null,
  morningSummary: false,
  protectDeadlines: false,
  breakMin: 0,
  appointmentMarginMin: 0,
  dailyWorkLimitMin: null,
  workPausedUntil: null,
};

export function defaultSettings(timeZone: string): Settings {
  return {
    ...UNSTAMPED,
    timeZone,
    reminderLeadMin: 10,
    notificationsOn: true,
    holidayCountry: null,
    skipHolidays: false,
    onboarded: false,
    ...OPTIONAL_SETTINGS_DEFAULTS,
  };
}
