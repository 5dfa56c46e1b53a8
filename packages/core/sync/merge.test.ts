import { at, aTask, instant, newId } from "@test/support/builders";
import fc from "fast-check";

import type { Change, PlanBlock, Task } from "../records";
import { compareVersions, replacesStored } from "./merge";

const TASK = aTask();

function task(time: string, fields: Partial<Task> = {}): Change {
  return { kind: "task", record: { ...TASK, updatedAt: instant(`2027-01-${time}`), ...fields } };
}

const BLOCK = {
  id: newId(),
  userId: null,
  deleted: false,
  taskId: TASK.id,
  date: "2027-01-11",
  start: instant("2027-01-11 09:00"),
  end: instant("2027-01-11 10:00"),
  planVersion: 1,
};

function block(time: string, state: PlanBlock["state"]): Change {
  return { kind: "planBlock", record: { ...BLOCK, state, updatedAt: instant(`2027-01-${time}`) } };
}

function plan(time: string, planVersion: number): Change {
  return {
    kind: "plan",
    record: { userId: null, updatedAt: instant(`2027-01-${time}`), planVersion, blocks: [] },
  };
}

describe("the merge rule", () => {
  it.each([
    ["a deletion wins over a later edit", task("11 09:00", { deleted: true }), task("11 10:00")],
    [
      "the later updatedAt wins",
      task("11 10:00", { title: "A" }),
      task("11 09:00", { title: "B" }),
    ],
    [
      "a fixed tie-break settles equal stamps",
      task("11 10:00", { title: "B" }),
      task("11 10:00", { title: "A" }),
    ],
    ["done beats missed", block("11 10:00", "done"), block("12 00:00", "missed")],
    ["released beats missed", block("11 09:00", "released"), block("12 00:00", "missed")],
    ["a higher planVersion replaces a lower one", plan("11 09:00", 2), plan("11 10:00", 1)],
  ])("%s", (_name, winner, loser) => {
    expect(compareVersions(winner, loser)).toBeGreaterThan(0);
    expect(compareVersions(loser, winner)).toBeLessThan(0);
  });

  it("ignores key order, the owner and what each device works out", () => {
    const copy = task("11 10:00", { userId: "someone", atRisk: true, rescheduleCount: 3 });
    const record = Object.fromEntries(Object.entries(copy.record).reverse()) as Task;
    expect(compareVersions({ kind: "task", record }, task("11 10:00"))).toBe(0);
  });

  it("picks the same winner in whatever order versions arrive", () => {
    const version = fc
      .tuple(
        fc.constantFrom("11 09:00", "11 10:00"),
        fc.record({ title: fc.constantFrom("A", "B", "C"), deleted: fc.boolean() }),
      )
      .map(([time, fields]) => task(time, fields));
    const winnerOf = (versions: Change[]): Change =>
      versions.reduce((kept, next) => (compareVersions(next, kept) > 0 ? next : kept));
    fc.assert(
      fc.property(fc.array(version, { minLength: 2 }), (versions) => {
        expect(winnerOf([...versions].reverse())).toEqual(winnerOf(versions));
      }),
      { seed: 1 },
    );
  });
});

describe("a version that reached the server stamped a day ahead", () => {
  const ahead = task("12 10:00");
  const times = { storedAt: at("2027-01-11 10:00"), now: at("2027-01-11 11:00") };

  it("gives way to an edit made after it arrived", () => {
    expect(replacesStored(task("11 10:30"), ahead, times)).toBe(true);
  });

  it("stays against an edit made before it arrived", () => {
    expect(replacesStored(task("11 09:30"), ahead, times)).toBe(false);
  });

  it("stays against an earlier version from the same wrong clock", () => {
    expect(replacesStored(task("12 09:00"), ahead, times)).toBe(false);
  });

  it("stays if it is a deletion", () => {
    expect(replacesStored(task("11 10:30"), task("12 10:00", { deleted: true }), times)).toBe(
      false,
    );
  });
});
