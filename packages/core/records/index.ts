// Modules that build schemas are re-exported by name, because `export *` would run them at start-up.
export { blockedDateSchema } from "./blocked-date";
export {
  appointmentDraftSchema,
  MAX_SAMPLE_UIDS,
  type Appointment,
  type AppointmentDraft,
  type BusyMonth,
  type Calendar,
} from "./busy";
export * from "./defaults";
export * from "./derived-id";
export { type DeviceEndpoint } from "./device-endpoint";
export * from "./edit";
export * from "./enums";
export {
  contextField,
  dateField,
  idField,
  instantField,
  MAX_TITLE_LENGTH,
  textField,
} from "./fields";
export * from "./input-error";
export * from "./kinds";
export { planBlockSchema, type Plan, type PlanBlock } from "./plan";
export * from "./records";
export { repeatRuleSchema, type RepeatRule } from "./repeat-rule";
export { RECORD_SCHEMAS } from "./schemas";
export { MAX_EARLIER_PATTERNS, patternSchema, type Pattern, type Series } from "./series";
export { REMINDER_LEADS_MIN, type Settings } from "./settings";
export {
  DURATION_STEP_MIN,
  EMPTY_TASK_DRAFT,
  MAX_DURATION_MIN,
  MAX_NOTES_LENGTH,
  taskDraftSchema,
  taskSchema,
  type Task,
  type TaskDraft,
} from "./task";
export * from "./task-origin";
export { END_BEFORE_START, timeWindowSchema, type TimeWindow } from "./time-window";
