import { z } from "zod";

import {
  dateField,
  idField,
  instantField,
  listedFields,
  MAX_TITLE_LENGTH,
  textField,
  titleField,
  wallTimeField,
} from "./fields";
import { repeatRuleSchema } from "./repeat-rule";
import { END_BEFORE_START } from "./time-window";

/** Busy time entered in the app. */
export const appointmentSchema = z
  .object({
    ...listedFields,
    title: titleField,
    date: dateField("Date"),
    start: wallTimeField("Start"),
    end: wallTimeField("End"),
    timeZone: textField("Time zone", 64),
    repeat: repeatRuleSchema.nullable(),
  })
  .refine(({ start, end }) => end > start, { path: ["end"], error: END_BEFORE_START });
export type Appointment = z.infer<typeof appointmentSchema>;

/** An outside source of busy time: an imported file or one of a phone's calendars. */
export const calendarSchema = z.object({
  ...listedFields,
  name: textField("Calendar name", MAX_TITLE_LENGTH),
  source: z.enum(["file", "phone"]),
});
export type Calendar = z.infer<typeof calendarSchema>;

/** One month of a calendar's busy times, which keeps each record small. */
export const busyMonthSchema = z.object({
  ...listedFields,
  calendarId: idField("calendarId"),
  month: z.string().regex(/^\d{4}-\d{2}$/, "month must be written as 2027-01"),
  events: z.array(
    z.object({
      start: instantField("Start"),
      end: instantField("End"),
      title: textField("Title", MAX_TITLE_LENGTH),
    }),
  ),
});
export type BusyMonth = z.infer<typeof busyMonthSchema>;
