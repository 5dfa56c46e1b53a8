import { aTask, instant, windowsOn } from "@test/support/builders";

import type { Change } from "../records";
import { withFields } from "./content";
import { compareVersions } from "./merge";
import { rebase } from "./rebase";

const TASK: Change = { kind: "task", record: aTask() };
const DONE = { status: "done", completedAt: instant("2027-01-11 11:00") };

function edited(base: Change, time: string, fields: object): Change {
  return withFields(base, { ...fields, updatedAt: instant(`2027-01-11 ${time}`) });
}

it("writes an earlier edit of another field again, stamped so that it wins", () => {
  const theirs = edited(TASK, "11:00", DONE);
  const merged = rebase(TASK, edited(TASK, "10:00", { title: "Mine" }), theirs);
  expect(merged.record).toMatchObject({ title: "Mine", ...DONE });
  expect(compareVersions(merged, theirs)).toBeGreaterThan(0);
});

it("gives up only the field that the later record also changed", () => {
  const mine = edited(TASK, "10:00", { title: "Mine", notes: "Kept" });
  const merged = rebase(TASK, mine, edited(TASK, "11:00", { title: "Theirs" }));
  expect(merged.record).toMatchObject({ title: "Theirs", notes: "Kept" });
});

it("has nothing to send for a difference in what the planner works out", () => {
  const theirs = edited(TASK, "11:00", { title: "Theirs" });
  const mine = edited(TASK, "10:00", { title: "Mine", atRisk: true, rescheduleCount: 2 });
  expect(rebase(TASK, mine, theirs)).toBe(theirs);
});

it("takes a status and its completion time from the same side", () => {
  const merged = rebase(
    TASK,
    edited(TASK, "10:00", DONE),
    edited(TASK, "11:00", { status: "archived" }),
  );
  expect(merged.record).toMatchObject({ status: "archived", completedAt: null });
});

it("keeps the later record whole where the two edits would add up to an invalid one", () => {
  const base = {
    kind: "timeWindow",
    record: windowsOn([1], "09:00", "17:00", "work")[0],
  } as Change;
  const theirs = edited(base, "11:00", { end: "12:00" });
  expect(rebase(base, edited(base, "10:00", { start: "14:00" }), theirs)).toBe(theirs);
});
