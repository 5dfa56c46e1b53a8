import { z } from "zod";

import { isTimeZone } from "../time";
import { OPTIONAL_SETTINGS_DEFAULTS as DEFAULTS } from "./defaults";
import { instantField, ownedFields, textField, wholeNumberField } from "./fields";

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
  holidayRegion: textField("Holiday region", 16).nullable().default(DEFAULTS.holidayRegion),
  morningSummary: z.boolean().default(DEFAULTS.morningSummary),
  protectDeadlines: z.boolean().default(DEFAULTS.protectDeadlines),
  breakMin: wholeNumberField("Break", 0, 120).default(DEFAULTS.breakMin),
  appointmentMarginMin: wholeNumberField("Margin", 0, 120).default(DEFAULTS.appointmentMarginMin),
  dailyWorkLimitMin: wholeNumberField("Daily limit", 30, 1440)
    .nullable()
    .default(DEFAULTS.dailyWorkLimitMin),
  /** Set by "Done for today". No work block is planned before this instant. */
  workPausedUntil: instantField("workPausedUntil").nullable().default(DEFAULTS.workPausedUntil),
});
export type Settings = z.infer<typeof settingsSchema>;
