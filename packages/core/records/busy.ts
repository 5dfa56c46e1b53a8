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
import { settingsSchema } from "./settings";
import { END_BEFORE_START } from "./time-window";

/** An appointment as its form hands it in. */
export const appointmentDraftSchema = z
  .object({
    title: titleField,
    date: dateField("Date"),
    start: wallTimeField("Start"),
    end: wallTimeField("End"),
    repeat: repeatRuleSchema.nullable(),
  })
  .refine(({ start, end }) => end > start, { path: ["end"], error: END_BEFORE_START })
  .refine(({ date, repeat }) => (repeat?.until ?? date) >= date, {
    path: ["repeat", "until"],
    error: "Repeat end must not be before the first date",
  });
export type AppointmentDraft = z.infer<typeof appointmentDraftSchema>;

/** Busy time entered in the app. It stays in the zone in which it was entered. */
export const appointmentSchema = appointmentDraftSchema.safeExtend({
  ...listedFields,
  timeZone: settingsSchema.shape.timeZone,
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const MAX_SAMPLE_UIDS = 16;

/** An outside source of busy time: an imported file or one of a phone's calendars. */
export const calendarSchema = z.object({
  ...listedFields,
  name: textField("Calendar name", MAX_TITLE_LENGTH),
  source: z.enum(["file", "phone"], "source must be file or phone"),
  /** The last date for which its events were read. */
  until: dateField("until"),
  /** For a file: its name and a few of its UIDs, by which a newer copy is recognised. */
  fileName: textField("fileName", MAX_TITLE_LENGTH).default(""),
  sampleUids: z.array(textField("A UID", MAX_TITLE_LENGTH)).max(MAX_SAMPLE_UIDS).default([]),
});
export type Calendar = z.infer<typeof calendarSchema>;

/** A calendar's busy times that start in one month (UTC). A full month takes several records. */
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
