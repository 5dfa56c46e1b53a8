import { dateAt, epochAt } from "@hourfern/core/time";
import {
  AttendeeStatus,
  Availability,
  EntityTypes,
  EventStatus,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from "expo-calendar";
import { PermissionsAndroid, Platform } from "react-native";

import type { PhoneCalendarService, PhoneEvent } from "@/services/phone-calendars";

import { clock } from "./clock";

// On Android expo-calendar would ask to write as well, so we ask for reading ourselves.
const READ_CALENDAR = "android.permission.READ_CALENDAR";

const SHOWN_AS: Partial<Record<Availability, PhoneEvent["shownAs"]>> = {
  [Availability.BUSY]: "busy",
  [Availability.UNAVAILABLE]: "busy",
  [Availability.FREE]: "free",
};

/** Android keeps all-day events in UTC. iOS keeps them in the device's zone, to 23:59:59. */
function spanOf(event: ExpoCalendarEvent, zone: string): Pick<PhoneEvent, "start" | "end"> {
  const start = new Date(event.startDate).getTime();
  const end = new Date(event.endDate).getTime();
  if (!event.allDay) return { start, end };
  const keptIn = Platform.OS === "android" ? "UTC" : clock.deviceZone();
  return {
    start: epochAt(dateAt(start, keptIn), "00:00", zone),
    end: epochAt(dateAt(Math.max(start, end - 1), keptIn), "24:00", zone),
  };
}

/** iOS marks the user among the attendees. On Android it is the owner of the calendar. */
async function isDeclined(event: ExpoCalendarEvent, owner: string | undefined): Promise<boolean> {
  return (await event.getAttendees()).some(
    ({ status, isCurrentUser, email }) =>
      status === AttendeeStatus.DECLINED &&
      (isCurrentUser ?? (Boolean(email) && email.toLowerCase() === owner?.toLowerCase())),
  );
}

export const phoneCalendars: PhoneCalendarService = {
  async hasAccess() {
    if (Platform.OS === "android") return PermissionsAndroid.check(READ_CALENDAR);
    return (await getCalendarPermissions()).granted;
  },

  async requestAccess() {
    if (Platform.OS === "android")
      return (await PermissionsAndroid.request(READ_CALENDAR)) === "granted";
    return (await requestCalendarPermissions()).granted;
  },

  async list() {
    // Android gives no events for a calendar that is hidden in its calendar app.
    return (await getCalendars(EntityTypes.EVENT))
      .filter(({ isVisible }) => isVisible !== false)
      .map(({ id, title, source }) => ({ id, name: title || "Calendar", account: source.name }));
  },

  async events(calendarId, { from, to, zone }) {
    const { ownerAccount } = await ExpoCalendar.get(calendarId);
    const events = await listEvents([calendarId], new Date(from), new Date(to));
    return Promise.all(
      events.map(async (event) => ({
        ...spanOf(event, zone),
        // Both are null where the event has none, whatever their type says.
        title: event.title || "",
        notes: event.notes || "",
        allDay: event.allDay,
        shownAs: SHOWN_AS[event.availability] ?? "unmarked",
        cancelled: event.status === EventStatus.CANCELED,
        declined: await isDeclined(event, ownerAccount),
      })),
    );
  },
};
