export * from "./answers";
export * from "./from-plan";
export { reconcile, type HeldReminders } from "./pending";
export {
  blockOf,
  remindersFor,
  type MorningSummary,
  type Reminder,
  type ReminderBlock,
} from "./reminder";
export * from "./shown-block";
export { shownBlockSchema, type ShownBlock } from "./shown-block-schema";
