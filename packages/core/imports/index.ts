export type { DayOrder } from "./cells/date-order";
export type { ColumnField, Columns } from "./columns";
export { importTasks, usualDefaults, type ImportDefaults, type KeyedTask } from "./import-tasks";
export * from "./preview";
export * from "./read-task-file";
export type { SkippedItem, TaskFile } from "./task-file";
