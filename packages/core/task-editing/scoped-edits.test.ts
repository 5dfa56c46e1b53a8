import { aTask, instant, recordsOf } from "@test/support/builders";
import {
  aRule,
  instanceOf,
  on,
  openDays,
  openTasks,
  repeating,
  withInstance,
} from "@test/support/repeats";

import { live, type Edit, type Records, type TaskDraft } from "../records";
import { finishTask } from "../tasks";
import { changedFields, draftOf, needsScope, removeTask, reviseTask, type Scope } from ".";

const change =
  (fields: Partial<TaskDraft>, scope: Scope = "following") =>
  (id: string): Edit =>
    reviseTask(id, fields, scope);
const remove =
  (scope: Scope) =>
  (id: string): Edit =>
    removeTask(id, scope);
const titles = (records: Records): string[] => openTasks(records).map(({ title }) => title);

const fourDays = (): Records => repeating({ unit: "day", count: 4 }, { title: "Old" });
const WEDNESDAY_AHEAD = { today: "01-11", day: "01-13" };

describe("editing a repeat", () => {
  it("changes only one instance, or all that follow", () => {
    expect(
      titles(withInstance(fourDays(), WEDNESDAY_AHEAD, change({ title: "New" }, "one"))),
    ).toEqual(["Old", "Old", "New", "Old"]);
    expect(titles(withInstance(fourDays(), WEDNESDAY_AHEAD, change({ title: "New" })))).toEqual([
      "Old",
      "Old",
      "New",
      "New",
    ]);
  });

  it("keeps every instance's id, and what the latest covers", () => {
    const before = on("01-13", fourDays());
    const after = withInstance(before, { today: "01-13" }, change({ title: "New" }));
    expect(openTasks(after)).toMatchObject(
      openTasks(before).map(({ id, covers }) => ({ id, covers })),
    );
  });

  it("reaches a later instance that was edited alone, and keeps that edit", () => {
    let records = withInstance(fourDays(), WEDNESDAY_AHEAD, change({ notes: "Ferns too" }, "one"));
    records = withInstance(
      records,
      { today: "01-11" },
      change({ title: "New", deadline: instant("2027-01-11 20:00") }),
    );
    expect(instanceOf(records, "01-13")).toMatchObject({
      title: "New",
      notes: "Ferns too",
      deadline: instant("2027-01-13 20:00"),
    });
  });

  it("does not hand on what was changed for one instance only", () => {
    let records = withInstance(fourDays(), { today: "01-11" }, change({ durationMin: 90 }, "one"));
    records = withInstance(records, { today: "01-11" }, change({ title: "New" }));
    expect(openTasks(records).map(({ durationMin }) => durationMin)).toEqual([90, 30, 30, 30]);
  });

  it("takes a new rule from the edited instance on", () => {
    const repeat = aRule({ unit: "week", weekdays: [5] });
    const records = withInstance(repeating({ unit: "day" }), WEDNESDAY_AHEAD, change({ repeat }));
    expect(openDays(records)).toEqual(["01-11", "01-12", "01-15", "01-22"]);
  });

  it.each([
    [aRule({ unit: "week", weekdays: [5] }), ["01-15", "01-22"]],
    [aRule({ unit: "week", afterDone: true }), ["01-13"]],
    [null, [undefined]],
  ])("brings no missed instance back when the rule becomes %j", (repeat, days) => {
    const records = withInstance(
      repeating({ unit: "day" }),
      { today: "01-13" },
      change({ repeat }),
    );
    expect(openDays(records)).toEqual(days);
  });

  it("moves all that follow with the earliest start, and keeps their number", () => {
    const moved = change({ notBefore: instant("2027-01-20 00:00") });
    expect(openDays(withInstance(fourDays(), WEDNESDAY_AHEAD, moved))).toEqual([
      "01-11",
      "01-12",
      "01-20",
      "01-21",
    ]);
  });

  it("stays on the 31st when February's instance is given an end", () => {
    let records = repeating({ unit: "month" }, { notBefore: instant("2027-01-31 00:00") });
    records = withInstance(
      records,
      { today: "02-28" },
      change({ repeat: aRule({ unit: "month", until: "2027-12-31" }) }),
    );
    expect(openDays(on("03-20", records))).toEqual(["02-28", "03-31"]);
  });

  it("asks for the scope only where there is a choice", () => {
    const records = fourDays();
    const { id } = instanceOf(records, "01-12");
    const edits = [{ title: "New" }, { title: "New", repeat: null }, { afterTaskIds: [] }];
    expect(edits.map((fields) => needsScope(records, id, fields))).toEqual([true, false, false]);
  });
});

describe("deleting from a repeat", () => {
  it("removes one instance for good, or all that follow", () => {
    expect(openDays(withInstance(fourDays(), WEDNESDAY_AHEAD, remove("one")))).toEqual([
      "01-11",
      "01-12",
      "01-14",
    ]);
    expect(openDays(withInstance(fourDays(), WEDNESDAY_AHEAD, remove("following")))).toEqual([
      "01-11",
      "01-12",
    ]);
  });

  it("keeps finished instances, and leaves no missed or edited one open", () => {
    let records = withInstance(fourDays(), { today: "01-11" }, finishTask);
    records = withInstance(records, { today: "01-12" }, change({ notes: "Missed" }, "one"));
    records = withInstance(
      records,
      { today: "01-12", day: "01-14" },
      change({ notes: "Later" }, "one"),
    );
    records = withInstance(records, { today: "01-13" }, remove("following"));
    expect(openDays(on("01-14", records))).toEqual([]);
    expect(instanceOf(records, "01-11").status).toBe("done");
    expect(live(records.series)).toEqual([]);
  });
});

describe("a plain task", () => {
  const task = aTask();
  const plain = on("01-11", recordsOf({ tasks: [task] }));

  it("becomes a repeat and a plain task again under its own id", () => {
    const weekly = on("01-11", plain, change({ repeat: aRule({ unit: "week" }) })(task.id));
    expect(openDays(weekly)).toEqual(["01-11", "01-18"]);
    const back = withInstance(weekly, { today: "01-11" }, change({ repeat: null }));
    expect(openTasks(on("01-20", back))).toMatchObject([{ id: task.id, seriesId: null }]);
  });

  it("keeps what changed elsewhere while its editor was open", () => {
    const opened = draftOf(plain, task);
    const synced = on("01-11", plain, change({ priority: "high" })(task.id));
    const saved = on(
      "01-11",
      synced,
      change(changedFields(opened, { ...opened, title: "New" }))(task.id),
    );
    expect(saved.task.get(task.id)).toMatchObject({ title: "New", priority: "high" });
  });
});
