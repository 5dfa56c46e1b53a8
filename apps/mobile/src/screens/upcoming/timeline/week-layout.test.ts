import { horizonAgenda, plannedEntries } from "@hourfern/core/agenda";
import { aTask, BERLIN, recordsOf, windowsOn, type Account } from "@test/support/builders";
import { mondayAppointment, viewAt } from "@test/support/agenda";

import { layOutWeek } from "./week-layout";

function weekOf(account: Account, wall?: string): ReturnType<typeof layOutWeek> {
  const view = viewAt(recordsOf(account), wall);
  return layOutWeek(horizonAgenda(view).slice(0, 7), plannedEntries(view.records), BERLIN, 1);
}

it("spans the week's windows and the short pause between them", () => {
  const { axis } = weekOf({});
  expect([axis.hours[0], axis.hours.at(-1), axis.folds]).toEqual([9, 21, []]);
  expect([axis.offsetOf(0), axis.offsetOf(1440)]).toEqual([0, axis.height]);
});

it("gives five-minute blocks room for a thumb, one below the other", () => {
  const { axis, columns } = weekOf({
    tasks: [aTask({ durationMin: 5 }), aTask({ durationMin: 5 })],
  });
  const [first, second] = columns[0].placed.map(axis.boxOf);
  expect(Math.min(first.height, second.height)).toBeGreaterThanOrEqual(44);
  expect(second.top).toBe(first.top + first.height);
});

it("draws a night block in both days, and folds the daytime away", () => {
  const windows = [
    ...windowsOn([1], "22:00", "24:00", "work"),
    ...windowsOn([2], "00:00", "06:00", "work"),
  ];
  const { axis, columns } = weekOf({ windows, tasks: [aTask({ durationMin: 240 })] });
  expect(columns[0].placed).toMatchObject([{ from: 22 * 60, to: 24 * 60 }]);
  expect(columns[1].placed).toMatchObject([{ from: 0, to: 2 * 60 }]);
  expect(axis.folds).toEqual([{ from: 6 * 60, to: 22 * 60 }]);
});

it("puts overlapping appointments side by side", () => {
  const more = [
    mondayAppointment("Workshop", "11:00", "14:00"),
    mondayAppointment("Call", "11:30", "12:00"),
    mondayAppointment("Lunch", "12:00", "13:00"),
    mondayAppointment("Review", "14:00", "15:00"),
  ];
  const lanes = weekOf({ more }).columns[0].placed.map(({ lane, lanes }) => `${lane + 1}/${lanes}`);
  expect(lanes).toEqual(["1/2", "2/2", "2/2", "1/1"]);
});

it("follows the wall clock on the day that the clocks change", () => {
  const { columns } = weekOf({ tasks: [aTask({ context: "private" })] }, "2027-03-28 08:00");
  expect(columns[0].placed).toMatchObject([{ from: 18 * 60, to: 19 * 60 }]);
});
