import { at, aTask, instant, recordsOf, windowsOn } from "@test/support/builders";
import { mondayAppointment, viewAt } from "@test/support/agenda";

import { finishBlock, finishTask, finishWorkForToday, releaseBlock } from "../tasks";
import { horizonAgenda, partLabel, plannedEntries, todayAgenda, type AgendaEntry } from ".";

const NIGHT_SHIFT = [
  ...windowsOn([1], "22:00", "24:00", "work"),
  ...windowsOn([2], "00:00", "06:00", "work"),
];
const ONE_HOUR_A_DAY = windowsOn([1, 2, 3, 4, 5], "10:00", "11:00", "work");

function nameOf(entry: AgendaEntry): string {
  if (entry.kind === "gap") return `${entry.minutes} free`;
  return entry.kind === "busy" ? entry.event.title : entry.task.title;
}

describe("today's agenda", () => {
  const monday = viewAt(
    recordsOf({
      tasks: [
        aTask({ title: "Invoice", durationMin: 120, importance: 5 }),
        aTask({ title: "Report", durationMin: 200 }),
        aTask({ title: "Dentist", durationMin: 30, context: "private" }),
      ],
      more: [mondayAppointment("Lunch", "12:00", "13:00")],
    }),
  ).records;

  it("sets the running block apart from appointments, gaps and later blocks", () => {
    const agenda = todayAgenda(viewAt(monday, "2027-01-11 11:10"));
    expect(agenda.current?.task.title).toBe("Invoice");
    expect(agenda.next.map(nameOf)).toEqual(["Lunch", "Report", "40 free", "Dentist"]);
    expect(agenda.day.load.freeMin).toBe(190);
    expect(agenda.comesNext).toBeNull();
  });

  it("gathers blocks that ended without a tick, and drops past appointments", () => {
    const agenda = todayAgenda(viewAt(monday, "2027-01-11 16:30"));
    expect(agenda.earlier.map(nameOf)).toEqual(["Invoice", "Report"]);
    expect(agenda.current).toBeNull();
    expect(agenda.next.map(nameOf)).toEqual(["30 free", "Dentist"]);
  });

  it("makes a block current that starts on the next five-minute mark", () => {
    const agenda = todayAgenda(viewAt(recordsOf({ tasks: [aTask()] }), "2027-01-11 10:01"));
    expect(agenda.current?.start).toBe(at("2027-01-11 10:05"));
  });

  it("shows no gap for the break between two blocks", () => {
    const records = recordsOf({ settings: { breakMin: 15 }, tasks: [aTask(), aTask()] });
    expect(todayAgenda(viewAt(records)).next.map(nameOf)).toEqual(["Draft invoice"]);
  });

  it("keeps a block that began yesterday as the running one", () => {
    const { records } = viewAt(
      recordsOf({ windows: NIGHT_SHIFT, tasks: [aTask({ durationMin: 240 })] }),
    );
    expect(todayAgenda(viewAt(records, "2027-01-12 01:00")).current?.block.date).toBe("2027-01-11");
  });

  it("says when the next task comes once the day's hours are over", () => {
    const agenda = todayAgenda(viewAt(recordsOf({ tasks: [aTask()] }), "2027-01-15 21:30"));
    expect(agenda.open).toEqual([]);
    expect(agenda.day.load.freeMin).toBe(0);
    expect(agenda.comesNext?.start).toBe(at("2027-01-18 09:00"));
  });

  it("does not complain of a task that is meant for next month", () => {
    const tasks = [
      aTask({ notBefore: instant("2027-02-15 00:00") }),
      aTask({ context: "private", durationMin: 240 }),
    ];
    expect(todayAgenda(viewAt(recordsOf({ tasks }))).withoutRoom).toBe(1);
  });

  it("counts no work hours as free after Done for today", () => {
    const view = viewAt(monday, "2027-01-11 11:00", finishWorkForToday());
    expect(todayAgenda(view).day.load.free).toEqual({ work: 0, private: 150 });
  });
});

describe("a split task", () => {
  const task = aTask({ durationMin: 180, splittable: true });
  const { records } = viewAt(recordsOf({ windows: ONE_HOUR_A_DAY, tasks: [task] }));
  const ticked = viewAt(records, "2027-01-11 11:00", finishBlock(records.plan.blocks[0].id));
  const labels = (from: typeof records): unknown[] =>
    plannedEntries(from).map(({ part }) => part && partLabel(part));

  it("numbers its parts, and keeps the numbers after a tick", () => {
    expect(labels(records)).toEqual(["Part 1 of 3", "Part 2 of 3", "Part 3 of 3"]);
    expect(labels(ticked.records)).toEqual(["Part 2 of 3", "Part 3 of 3"]);
  });

  it("counts a rest that found no room as a part", () => {
    const windows = windowsOn([1], "10:00", "11:00", "work");
    expect(labels(viewAt(recordsOf({ windows, tasks: [task] })).records)).toEqual([
      "Part 1 of 3",
      "Part 2 of 3",
    ]);
  });

  it("lists a ticked part as done, and a finished task only once", () => {
    expect(todayAgenda(ticked).done).toMatchObject([
      { part: { state: "done" }, doneAt: instant("2027-01-11 11:00") },
    ]);
    const finished = viewAt(ticked.records, "2027-01-11 12:00", finishTask(task.id));
    expect(todayAgenda(finished).done).toMatchObject([{ task: { id: task.id }, part: null }]);
    expect(todayAgenda(viewAt(finished.records, "2027-01-12 10:30")).done).toEqual([]);
  });
});

it("keeps an entry's key when Not now moves its block", () => {
  const { records } = viewAt(recordsOf({ tasks: [aTask()] }));
  const [before] = plannedEntries(records);
  const [after] = plannedEntries(viewAt(records, undefined, releaseBlock(before.block.id)).records);
  expect(after).toMatchObject({ key: before.key, start: at("2027-01-11 11:00"), part: null });
});

describe("the days ahead", () => {
  it("lists a night block on the day it starts, and loads both of its days", () => {
    const records = recordsOf({ windows: NIGHT_SHIFT, tasks: [aTask({ durationMin: 300 })] });
    const [first, second] = horizonAgenda(viewAt(records));
    expect([first.entries.length, second.entries.length]).toEqual([1, 0]);
    expect(first.load).toMatchObject({ plannedMin: 120, freeMin: 0 });
    expect(second.load).toMatchObject({ plannedMin: 180, freeMin: 180 });
  });

  it("takes overlapping appointments from the free time once", () => {
    const more = [
      mondayAppointment("Call", "11:00", "13:00"),
      mondayAppointment("Lunch", "12:00", "14:00"),
    ];
    expect(horizonAgenda(viewAt(recordsOf({ more })))[0].load.free.work).toBe(240);
  });

  it("counts real minutes on the night that the clocks change", () => {
    const records = recordsOf({ windows: windowsOn([7], "01:00", "04:00", "work") });
    expect(horizonAgenda(viewAt(records, "2027-03-27 12:00"))[1].load.freeMin).toBe(120);
    expect(horizonAgenda(viewAt(records, "2027-10-30 12:00"))[1].load.freeMin).toBe(240);
  });
});
