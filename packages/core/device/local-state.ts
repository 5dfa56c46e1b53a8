import { z } from "zod";

import { syncMetaSchema } from "./sync-meta";

/** What a device remembers for itself. None of it is synced or exported. */
export const localStateSchema = z.object({
  sync: syncMetaSchema.prefault({}),
  /** The device zone for which a switch was last offered. */
  zoneOffered: z.string().nullable().default(null),
  askedForReminders: z.boolean().default(false),
  shortcutsOn: z.boolean().default(true),
  /** The id of this phone's DeviceEndpoint. */
  endpointId: z.string().nullable().default(null),
  /** The phone's calendars that count as busy: the phone's id for each, and our Calendar's id. */
  phoneCalendars: z.record(z.string(), z.string()).default({}),
  /** The titles of this phone's events by their times, which other devices see only as busy. */
  phoneEventTitles: z.record(z.string(), z.string()).default({}),
  sharesCalendarTitles: z.boolean().default(false),
});
export type LocalState = z.infer<typeof localStateSchema>;
