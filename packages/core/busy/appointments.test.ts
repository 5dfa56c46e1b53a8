import { at, aTask, BERLIN, instant, momentAt, MONDAY_10, recordsOf } from "@test/support/builders";
import { busyList } from "@test/support/calendar-files";

import { replan } from "../planner";
import {
  changeSettings,
  live,
  repeatRuleSchema,
  withChanges,
  type AppointmentDraft,
  type Edit,
  type Records,
} from "../records";
import {
  appointmentsByDate,
  blankAppointment,
  deleteAppointment,
  endAfterMove,
  saveAppointment,
} from ".";

const DENTIST: AppointmentDraft = {
  title: "Dentist",
  date: "2027-01-11",
  start: "10:00",
  end: "11:30",
  repeat: null,
};
const weekly = (fields: object): AppointmentDraft["repeat"] =>
  repeatRuleSchema.parse({ unit: "week", ...fields });

function after(records: Records, ...edits: Edit[]): Records {
  return edits.reduce(
    (current, edit) => withChanges(current, edit(current, momentAt(MONDAY_10))),
    records,
  );
}

describe("appointments", () => {
  const records = after(recordsOf(), saveAppointment(DENTIST));
  const [id = ""] = records.appointment.keys();

  it("keep tasks of both contexts out of their time", () => {
    const tasks = [aTask(), aTask({ context: "private" })];
    const busy = after(
      recordsOf({ tasks }),
      saveAppointment(DENTIST),
      saveAppointment({ ...DENTIST, start: "17:30", end: "19:00" }),
    );
    const { blocks } = replan(busy, momentAt(MONDAY_10)).records.plan;
    expect(blocks.map(({ start }) => start)).toEqual([
      instant("2027-01-11 11:30"),
      instant("2027-01-11 19:00"),
    ]);
  });

  it("repeat at the same wall time over a clock change", () => {
    const choir = {
      ...DENTIST,
      date: "2027-03-22",
      start: "22:00",
      end: "24:00",
      repeat: weekly({ count: 2 }),
    };
    expect(busyList(after(recordsOf(), saveAppointment(choir)))).toEqual([
      "03-22 22:00–03-23 00:00",
      "03-29 22:00–03-30 00:00",
    ]);
  });

  it("keep their moment when the user changes zone", () => {
    const abroad = after(records, changeSettings({ timeZone: "America/New_York" }));
    expect(busyList(abroad)).toEqual(["01-11 04:00–05:30"]);
    expect(busyList(after(abroad, saveAppointment({ ...DENTIST, title: "Check-up" }, id)))).toEqual(
      ["01-11 04:00–05:30"],
    );
  });

  it("free their time when deleted", () => {
    expect(busyList(after(records, deleteAppointment(id)))).toEqual([]);
  });

  it("are saved under a new id if they were deleted while being edited", () => {
    const saved = after(records, deleteAppointment(id), saveAppointment(DENTIST, id));
    expect(live(saved.appointment)).toHaveLength(1);
    expect(saved.appointment.get(id)?.deleted).toBe(true);
  });

  it.each([
    [{ title: " " }, "Title is required"],
    [{ end: "10:00" }, "End must be after start"],
    [{ repeat: weekly({ until: "2027-01-10" }) }, "Repeat end must not be before the first date"],
  ])("refuse %j", (fields, message) => {
    expect(() => after(records, saveAppointment({ ...DENTIST, ...fields }))).toThrow(message);
  });

  it("are listed by their next date", () => {
    const { appointment } = after(
      records,
      saveAppointment({ ...DENTIST, date: "2027-02-01" }),
      saveAppointment({ ...DENTIST, date: "2027-01-01", repeat: weekly({}) }),
    );
    const { coming, past } = appointmentsByDate(appointment, "2027-01-20");
    expect(coming.map(({ date }) => date)).toEqual(["2027-01-22", "2027-02-01"]);
    expect(past.map(({ date }) => date)).toEqual(["2027-01-11"]);
  });

  it.each([
    ["2027-01-11 22:10", { date: "2027-01-11", start: "23:00", end: "24:00" }],
    ["2027-01-11 23:10", { date: "2027-01-12", start: "00:00", end: "01:00" }],
  ])("start out at the next full hour after %s", (now, times) => {
    expect(blankAppointment(at(now), BERLIN)).toMatchObject(times);
  });

  it("keep their length when the start moves, up to midnight", () => {
    expect([endAfterMove(DENTIST, "14:00"), endAfterMove(DENTIST, "23:00")]).toEqual([
      "15:30",
      "24:00",
    ]);
  });
});
