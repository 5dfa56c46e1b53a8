import { z } from "zod";

import { isTimeZone } from "../time";
import { instantField, ownedFields, textField, UNSTAMPED, wholeNumberField } from "./fields";

export const REMINDER_LEADS_MIN = [0, 5, 10, 15, 30] as const;

export const settingsSchema = z.object({
  ...ownedFields,
  timeZone: textField("Time zone", 64).refine(
    isTimeZone,
    "Time zone must be an IANA name such as Europe/Berlin",
  ),
  reminderLeadMin: z.literal(
    REMINDER_LEADS_MIN,
    "Reminder lead time must be 0, 5, 10, 15 or 30 minutes",
  ),
  notificationsOn: z.boolean(),
  holidayCountry: z
    .string()
    .regex(/^[A-Z]{3}$/, "Holiday country must be a three-letter code such as DEU")
    .nullable(),
  skipHolidays: z.boolean(),
  onboarded: z.boolean(),
  /** A state of the holiday country, such as "BY". */
  holidayRegion: textField("Holiday region", 16).nullable().default(null),
  morningSummary: z.boolean().default(false),
  protectDeadlines: z.boolean().default(false),
  breakMin: wholeNumberField("Break", 0, 120).default(0),
  appointmentMarginMin: wholeNumberField("Margin", 0, 120).default(0),
  dailyWorkLimitMin: wholeNumberField("Daily limit", 30, 1440).nullable().default(null),
  /** Set by "Done for today". No work block is planned before this instant. */
  workPausedUntil: instantField("workPausedUntil").nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(timeZone: string): Settings {
  return settingsSchema.parse({
    ...UNSTAMPED,
    timeZone,
    reminderLeadMin: 10,
    notificationsOn: true,
    holidayCountry: null,
    skipHolidays: false,
    onboarded: false,
  });
}
