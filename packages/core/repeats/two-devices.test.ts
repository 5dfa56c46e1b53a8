import { momentAt } from "@test/support/builders";
import {
  aRule,
  instanceOf,
  on,
  openDays,
  openTasks,
  repeating,
  withInstance,
} from "@test/support/repeats";
import fc from "fast-check";

import { replan } from "../planner";
import {
  asEntered,
  emptyRecords,
  everyRecord,
  isGenerated,
  keyOf,
  live,
  lookUp,
  withChanges,
  type Change,
  type Edit,
  type Records,
} from "../records";
import { compareVersions } from "../sync";
import { removeTask, reviseTask } from "../task-editing";
import { archiveTask, finishTask, postponeTask } from "../tasks";
import { addDays } from "../time";
import { withPlannedInstances } from ".";

/** `records` after it has received all that `other` syncs. */
function receive(records: Records, other: Records): Records {
  const synced = everyRecord(other).flatMap((change): Change[] => {
    if (change.kind !== "task") return [change];
    return isGenerated(change.record) ? [] : [{ kind: "task", record: asEntered(change.record) }];
  });
  const winners = synced.filter((change) => {
    const own = lookUp(records, keyOf(change));
    return !own || compareVersions(change, own) > 0;
  });
  return withChanges(records, winners);
}

const onNewDevice = (records: Records): Records => receive(emptyRecords("UTC"), records);

describe("a repeat on two devices", () => {
  const daily = repeating({ unit: "day" });

  it("has the same instances on both, however often each was opened", () => {
    const phone = ["01-12", "01-20", "02-10"].reduce((records, day) => on(day, records), daily);
    expect(openTasks(on("02-10", onNewDevice(daily)))).toEqual(openTasks(phone));
    expect(on("02-10", onNewDevice(phone)).task).toEqual(phone.task);
  });

  it("gives a stale device no task to send", () => {
    const { changes } = replan(daily, momentAt("2027-02-10 08:00"));
    expect(changes.filter(({ kind }) => kind === "task" || kind === "series")).toEqual([]);
  });

  it("keeps an instance done that the stale device took for missed", () => {
    const phone = withInstance(daily, { today: "01-12" }, finishTask);
    const tablet = on("01-14", daily);
    for (const merged of [receive(phone, tablet), receive(tablet, phone)]) {
      expect(instanceOf(on("01-14", merged), "01-12").status).toBe("done");
      expect(instanceOf(on("01-14", merged), "01-14").covers).toBe(2);
    }
  });

  it.each<[string, (id: string) => Edit]>([
    ["edits", (id) => reviseTask(id, { title: "New" }, "following")],
    ["deletes", (id) => removeTask(id, "following")],
  ])("keeps a Done when the other device %s all that follow", (_verb, edit) => {
    const phone = withInstance(daily, { today: "01-11", day: "01-13" }, finishTask);
    const tablet = withInstance(daily, { today: "01-12" }, edit);
    const merged = on("01-12", receive(tablet, phone));
    const ofThatDate = live(merged.task).filter(
      ({ occurrenceDate }) => occurrenceDate === "2027-01-13",
    );
    expect(ofThatDate).toMatchObject([{ status: "done" }]);
  });

  it.each([null, aRule({ unit: "month" })])(
    "keeps an earlier Done when a stale device sets the rule to %j",
    (repeat) => {
      const phone = withInstance(daily, { today: "01-11" }, finishTask);
      const tablet = withInstance(daily, { today: "01-13" }, (id) =>
        reviseTask(id, { repeat }, "following"),
      );
      expect(instanceOf(on("01-13", receive(tablet, phone)), "01-11").status).toBe("done");
    },
  );

  it("makes one next instance when each ticked the last on another day", () => {
    const afterDone = repeating({ unit: "week", afterDone: true });
    const phone = withInstance(afterDone, { today: "01-11" }, finishTask);
    const tablet = withInstance(afterDone, { today: "01-12", day: "01-11" }, finishTask);
    expect(instanceOf(phone, "01-18").id).toBe(instanceOf(tablet, "01-19").id);
    expect(openDays(on("01-12", receive(phone, tablet)))).toEqual(["01-19"]);
  });

  it("lets a server name the task of every planned block", () => {
    const { plan, task } = withPlannedInstances(onNewDevice(on("01-20", daily)));
    expect(plan.blocks.map(({ taskId }) => task.get(taskId)?.title)).toEqual(
      Array(14).fill("Water the plants"),
    );
  });

  it("looks the same on a new device after any edits, and a second replan changes nothing", () => {
    const edits = fc.constantFrom<(id: string) => Edit>(
      finishTask,
      archiveTask,
      (id) => postponeTask(id, "tomorrow"),
      (id) => removeTask(id, "one"),
      (id) => removeTask(id, "following"),
      (id) => reviseTask(id, { notes: "Once" }, "one"),
      (id) => reviseTask(id, { durationMin: 45 }, "following"),
      ...[
        null,
        aRule({ unit: "day" }),
        aRule({ unit: "week", weekdays: [2, 6] }),
        aRule({ unit: "day", interval: 2, afterDone: true }),
      ].map((repeat) => (id: string) => reviseTask(id, { repeat }, "following")),
    );
    const steps = fc.array(fc.tuple(fc.nat(3), fc.nat(3), edits), { maxLength: 8 });
    const property = fc.property(steps, (taken) => {
      let records = daily;
      let date = "2027-01-11";
      for (const [days, index, edit] of taken) {
        date = addDays(date, days);
        records = on(date.slice(5), records);
        const task = openTasks(records)[index];
        if (task) records = on(date.slice(5), records, edit(task.id));
      }
      expect(replan(records, momentAt(`${date} 08:00`))).toMatchObject({
        changes: [],
        derived: [],
        dropped: [],
      });
      expect(openTasks(on(date.slice(5), onNewDevice(records)))).toEqual(
        expect.arrayContaining(openTasks(records)),
      );
      expect(openDays(on(date.slice(5), onNewDevice(records)))).toEqual(openDays(records));
    });
    fc.assert(property, { seed: 2027, numRuns: 60 });
  });
});
