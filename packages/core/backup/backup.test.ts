import { aTask, at, MONDAY_10, recordsOf } from "@test/support/builders";

import { readBackup, toBackup } from ".";

const backup = toBackup(recordsOf({ tasks: [aTask(), aTask()] }), at(MONDAY_10));
const withFields = (fields: object) => JSON.stringify({ ...backup, ...fields });

test("an export with only the basic fields, saved by an editor, reads like a full one", () => {
  const { format, version, exportedAt, settings, timeWindows } = backup;
  const tasks = backup.tasks.map(({ notBefore, afterTaskIds, seriesId, ...basic }) => ({
    ...basic,
    createdAt: "2027-01-01T09:00:00+01:00",
  }));
  const basic = {
    format,
    version,
    exportedAt,
    settings,
    timeWindows,
    tasks,
    blockedDates: [],
    planBlocks: [],
  };
  const text = `\ufeff${JSON.stringify(basic, null, 2).replaceAll("\n", "\r\n")}`;
  expect(toBackup(readBackup(text).records, at(MONDAY_10))).toEqual(backup);
});

test("a deleted task is not exported", () => {
  expect(toBackup(recordsOf({ tasks: [aTask({ deleted: true })] }), 0).tasks).toEqual([]);
});

test.each([
  ["an empty file", " \n", "The file is empty."],
  ["a file cut short", withFields({}).slice(0, -20), "it was cut short"],
  ["another app's JSON", '{"kind":"tasks#taskLists"}', "This is not a Hourfern export"],
  ["a newer version", withFields({ version: 2 }), "a newer version of Hourfern"],
  [
    "a bad field",
    withFields({ tasks: [aTask(), { ...aTask(), durationMin: 485 }] }),
    "tasks[1].durationMin: Duration must be between 5 and 480 minutes",
  ],
])("%s is refused by its cause", (_name, text, message) => {
  expect(() => readBackup(text)).toThrow(message);
});
