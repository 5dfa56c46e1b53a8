import { busyTitle, removeCalendar } from "@hourfern/core/busy";
import { everyRecord, live } from "@hourfern/core/records";
import { at, aTask, instant, recordsOf } from "@test/support/builders";
import { openDevice, type Device } from "@test/support/device";

import type { PhoneEvent } from "@/services/phone-calendars";

function anEvent(fields: Partial<PhoneEvent> = {}): PhoneEvent {
  const span = { start: at("2027-01-11 10:00"), end: at("2027-01-11 11:00") };
  return {
    ...span,
    title: "Therapy",
    notes: "",
    allDay: false,
    shownAs: "busy",
    cancelled: false,
    declined: false,
    ...fields,
  };
}

async function phoneWith(events: PhoneEvent[]): Promise<Device> {
  const phone = await openDevice({ records: recordsOf({ tasks: [aTask()] }) });
  phone.doubles.phoneCalendars.calendars = [
    { id: "1", name: "Home", account: "iCloud", events },
    { id: "2", name: "Club", account: "iCloud", events: [anEvent({ title: "Not chosen" })] },
  ];
  await phone.calendars.requestAccess();
  await phone.calendars.choose("1", true);
  return phone;
}

function shownOn({ state }: Device): string[] {
  return state().outlook.busy.map((busy) => busyTitle(busy, state().local.phoneEventTitles));
}

const syncedBy = ({ state }: Device): string => JSON.stringify(everyRecord(state().records));
const settled = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

describe("the phone's calendars", () => {
  it("move the plan aside once chosen", async () => {
    const phone = await phoneWith([anEvent()]);
    expect(phone.state().records.plan.blocks).toMatchObject([
      { start: instant("2027-01-11 11:00") },
    ]);
    expect(live(phone.state().records.calendar)).toMatchObject([
      { name: "Home", until: "2027-03-31" },
    ]);
  });

  it("leave out free, cancelled and declined events, unmarked days and our own blocks", async () => {
    const phone = await phoneWith([
      anEvent({ shownAs: "free" }),
      anEvent({ cancelled: true }),
      anEvent({ declined: true }),
      anEvent({ allDay: true, shownAs: "unmarked" }),
      anEvent({ notes: "Planned by Hourfern", shownAs: "unmarked" }),
    ]);
    expect(shownOn(phone)).toEqual([]);
  });

  it("show their titles on the phone and keep them out of what is synced", async () => {
    const phone = await phoneWith([anEvent()]);
    expect(shownOn(phone)).toEqual(["Therapy"]);
    expect(syncedBy(phone)).not.toContain("Therapy");

    const tablet = await openDevice({ records: phone.state().records });
    await tablet.calendars.requestAccess();
    expect(shownOn(tablet)).toEqual(["Busy"]);
    expect(tablet.state().records.plan.blocks).toEqual(phone.state().records.plan.blocks);
  });

  it("share their titles when allowed, and take them back even without access", async () => {
    const phone = await phoneWith([anEvent()]);
    await phone.calendars.shareTitles(true);
    expect(syncedBy(phone)).toContain("Therapy");

    phone.doubles.phoneCalendars.access = "refused";
    await phone.calendars.shareTitles(false);
    expect(syncedBy(phone)).not.toContain("Therapy");
    expect(shownOn(phone)).toEqual(["Therapy"]);
  });

  it("write nothing while their events stay the same", async () => {
    const phone = await phoneWith([anEvent()]);
    const before = phone.state();
    await phone.calendars.refresh();
    expect(phone.state()).toBe(before);
  });

  it("are read again on resume and at launch", async () => {
    const events = [anEvent()];
    const phone = await phoneWith(events);
    events[0] = anEvent({ title: "On resume" });
    phone.doubles.lifecycle.resume();
    await settled();
    expect(shownOn(phone)).toEqual(["On resume"]);

    await phone.engine.saved();
    events[0] = anEvent({ title: "At launch" });
    const { storage, phoneCalendars } = phone.doubles;
    const restarted = await openDevice({ services: { storage, phoneCalendars } });
    await settled();
    expect(shownOn(restarted)).toEqual(["At launch"]);
  });

  it("free their times when switched off, and come back under a new id", async () => {
    const phone = await phoneWith([anEvent()]);
    await phone.calendars.choose("1", false);
    expect(shownOn(phone)).toEqual([]);
    expect(phone.state().local.phoneEventTitles).toEqual({});

    await phone.calendars.choose("1", true);
    expect(shownOn(phone)).toEqual(["Therapy"]);
    expect([...phone.state().records.calendar.values()].map(({ deleted }) => deleted)).toEqual([
      true,
      false,
    ]);
  });

  it("are switched off when another device removes them", async () => {
    const phone = await phoneWith([anEvent()]);
    const [id = ""] = phone.state().records.calendar.keys();
    phone.engine.edit(removeCalendar(id));
    await phone.calendars.refresh();
    expect([shownOn(phone), phone.state().local.phoneCalendars]).toEqual([[], {}]);
  });

  it("block nothing while their account is off the phone", async () => {
    const phone = await phoneWith([anEvent()]);
    const removed = phone.doubles.phoneCalendars.calendars.splice(0);
    await phone.calendars.refresh();
    expect(shownOn(phone)).toEqual([]);

    phone.doubles.phoneCalendars.calendars = removed;
    await phone.calendars.refresh();
    expect(shownOn(phone)).toEqual(["Therapy"]);
  });

  it("keep their busy times when reading fails", async () => {
    const phone = await phoneWith([anEvent()]);
    phone.doubles.phoneCalendars.events = () => Promise.reject(new Error("The provider died"));
    await phone.calendars.refresh();
    expect([phone.calendars.store.getState().status, shownOn(phone)]).toEqual([
      "failed",
      ["Therapy"],
    ]);
  });
});
