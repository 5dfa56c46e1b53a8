export type { CaptureContext, DateOrder } from "./context";
export { readDate } from "./dates";
export { draftOfLine, fitTitle } from "./drafts";
export { fitDuration, readDuration } from "./duration";
export { readList, type ListItem } from "./list";
export { parseLine, type ParsedLine, type Phrase } from "./parse-line";
export type { CapturedField } from "./phrases";
export { readRepeat } from "./repeat";
export { readSchedule } from "./schedule";
