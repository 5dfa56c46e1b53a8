import { blockedDateSchema } from "./blocked-date";
import { appointmentSchema, busyMonthSchema, calendarSchema } from "./busy";
import { deviceEndpointSchema } from "./device-endpoint";
import type { Kind } from "./kinds";
import { planBlockSchema, planSchema } from "./plan";
import { seriesSchema } from "./series";
import { settingsSchema } from "./settings";
import { taskSchema } from "./task";
import { timeWindowSchema } from "./time-window";

export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  plan: planSchema,
  timeWindow: timeWindowSchema,
  blockedDate: blockedDateSchema,
  task: taskSchema,
  /** Done, missed and released blocks. Planned ones are in `plan`. */
  planBlock: planBlockSchema,
  series: seriesSchema,
  appointment: appointmentSchema,
  calendar: calendarSchema,
  busyMonth: busyMonthSchema,
  deviceEndpoint: deviceEndpointSchema,
} satisfies Record<Kind, unknown>;
