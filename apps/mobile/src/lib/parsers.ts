// Import this module only through `loadParsers`. Its exports share dependencies, and Metro moves
// whatever two asynchronous chunks share into the initial download, so they form a single chunk.
export { parseLine, readList, warmUpParser } from "@hourfern/core/capture";
export { earlierCopy, importCalendar, readCalendar } from "@hourfern/core/ical";
export { importTasks, previewImport, readTaskFile, usualDefaults } from "@hourfern/core/imports";
export { planToIcs } from "@hourfern/core/plan-calendar";
export { tasksToCsv } from "@hourfern/core/task-csv";
