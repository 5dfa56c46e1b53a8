import { at, BERLIN } from "@test/support/builders";
import * as native from "expo-calendar";
import { PermissionsAndroid, Platform } from "react-native";

import type { PhoneEvent } from "@/services/phone-calendars";

import { clock } from "./clock";
import { phoneCalendars } from "./phone-calendars";

jest.mock("expo-calendar", () => ({
  ...jest.requireActual("expo-calendar/legacy"),
  ExpoCalendar: { get: () => Promise.resolve({ ownerAccount: "Me@example.org" }) },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
  getCalendarPermissions: jest.fn(() => Promise.resolve({ granted: false })),
  requestCalendarPermissions: jest.fn(() => Promise.resolve({ granted: true })),
}));

const isAndroid = Platform.OS === "android";
const QUERY = { from: at("2027-01-01 00:00"), to: at("2027-04-01 00:00"), zone: BERLIN };

async function read(fields: object, attendees: object[] = []): Promise<PhoneEvent | undefined> {
  const event = {
    title: null,
    notes: null,
    startDate: "2027-01-12T08:00:00.000Z",
    endDate: "2027-01-12T09:00:00.000Z",
    allDay: false,
    availability: "busy",
    status: "confirmed",
    getAttendees: () => Promise.resolve(attendees),
    ...fields,
  };
  (native.listEvents as jest.Mock).mockResolvedValue([event]);
  return (await phoneCalendars.events("7", QUERY))[0];
}

describe("the phone's calendar store", () => {
  it("is asked for no more access than reading needs", async () => {
    jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);
    const request = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
    expect([await phoneCalendars.hasAccess(), await phoneCalendars.requestAccess()]).toEqual([
      false,
      true,
    ]);
    expect(request.mock.calls).toEqual(isAndroid ? [["android.permission.READ_CALENDAR"]] : []);
    expect(native.requestCalendarPermissions).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });

  it("lists the visible calendars of events", async () => {
    (native.getCalendars as jest.Mock).mockResolvedValue([
      { id: "7", title: "Team", source: { name: "Office" } },
      { id: "8", title: "Hidden", source: { name: "Office" }, isVisible: false },
    ]);
    expect(await phoneCalendars.list()).toEqual([{ id: "7", name: "Team", account: "Office" }]);
    expect(native.getCalendars).toHaveBeenCalledWith("event");
  });

  it("gives an event's times, also without a title", async () => {
    expect(await read({})).toEqual({
      start: at("2027-01-12 09:00"),
      end: at("2027-01-12 10:00"),
      title: "",
      notes: "",
      allDay: false,
      shownAs: "busy",
      cancelled: false,
      declined: false,
    });
    expect(native.listEvents).toHaveBeenCalledWith(["7"], new Date(QUERY.from), new Date(QUERY.to));
  });

  it.each([
    [{ availability: "free" }, { shownAs: "free" }],
    [{ availability: "unavailable" }, { shownAs: "busy" }],
    [{ availability: "notSupported" }, { shownAs: "unmarked" }],
    [{ status: "canceled" }, { cancelled: true }],
  ])("has %j as %j", async (fields, marks) => {
    expect(await read(fields)).toMatchObject(marks);
  });

  it("puts all-day events on their dates in the Settings zone, wherever the phone is", async () => {
    jest.spyOn(clock, "deviceZone").mockReturnValue("Asia/Tokyo");
    const stored = isAndroid
      ? { startDate: "2027-01-12T00:00:00.000Z", endDate: "2027-01-14T00:00:00.000Z" }
      : { startDate: "2027-01-11T15:00:00.000Z", endDate: "2027-01-13T14:59:59.000Z" };
    expect(await read({ ...stored, allDay: true })).toMatchObject({
      start: at("2027-01-12 00:00"),
      end: at("2027-01-14 00:00"),
    });
  });

  it("counts only the user's own refusal as declined", async () => {
    const me = isAndroid ? { email: "me@example.org" } : { isCurrentUser: true };
    const guest = isAndroid ? { email: null } : { isCurrentUser: false };
    expect(await read({}, [{ ...me, status: "declined" }])).toMatchObject({ declined: true });
    expect(
      await read({}, [
        { ...me, status: "accepted" },
        { ...guest, status: "declined" },
      ]),
    ).toMatchObject({ declined: false });
  });
});
