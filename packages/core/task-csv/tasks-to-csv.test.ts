import { aTask, instant, recordsOf } from "@test/support/builders";
import Papa from "papaparse";

import type { Task } from "../records";
import { tasksToCsv } from ".";

const rowsOf = (...tasks: Task[]) =>
  Papa.parse<Record<string, string>>(tasksToCsv(recordsOf({ tasks })), { header: true }).data;

test("a task is one row, with its times in the Settings zone", () => {
  const task = aTask({ title: 'Say "hi", then; go', deadline: instant("2027-07-01 00:30") });
  expect(rowsOf(task, aTask({ deleted: true }))).toMatchObject([
    { Title: task.title, Deadline: "2027-07-01 00:30", "Duration (min)": "60", Status: "open" },
  ]);
});

test.each(["=1+1", "+49 30 1234", "-2", "@SUM(A1)", "=A1\nsecond line", "  =A1", "\tx"])(
  "the cell %j opens as text",
  (notes) => {
    expect(rowsOf(aTask({ notes }))[0]?.Notes).toBe(`'${notes}`);
  },
);
