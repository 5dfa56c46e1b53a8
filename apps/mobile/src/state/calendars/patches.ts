import {
  removeCalendar,
  replaceCalendar,
  spanKey,
  splitByMonth,
  withoutTitles,
  type CalendarCopy,
} from "@hourfern/core/busy";
import { editPatch } from "@hourfern/core/device";
import type { Change } from "@hourfern/core/records";
import { finish } from "@hourfern/core/steps";
import { asTitle } from "@hourfern/core/text";
import { dequal } from "dequal";

import type { PatchMaker } from "../step";
import type { PhoneReading } from "./read-phone";

function copyOf({ name, until, times }: PhoneReading, withTitles: boolean): CalendarCopy {
  const shared = withTitles ? times : times.map((busy) => ({ ...busy, title: "" }));
  return {
    calendar: { source: "phone", name: asTitle(name), until, fileName: "", sampleUids: [] },
    months: finish(splitByMonth(shared)),
  };
}

/** Events at the very same time share one entry, which names them all. */
function titlesBySpan(readings: readonly PhoneReading[]): Record<string, string> {
  const titles = new Map<string, Set<string>>();
  for (const busy of readings.flatMap(({ times }) => times)) {
    const sameTime = titles.get(spanKey(busy)) ?? new Set();
    if (busy.title) titles.set(spanKey(busy), sameTime.add(busy.title));
  }
  return Object.fromEntries(
    [...titles].map(([span, all]) => [span, asTitle([...all].join(" / "))]),
  );
}

/** Brings the chosen calendars up to date. The patch is empty if nothing has changed. */
export function takeReadings(readings: readonly PhoneReading[]): PatchMaker {
  return (data, context) => {
    const { records, local } = data;
    const changes: Change[] = [];
    const phoneCalendars: Record<string, string> = {};
    for (const [phoneId, id] of Object.entries(local.phoneCalendars)) {
      // Removing it on another device counts as switching it off here.
      if (records.calendar.get(id)?.deleted) continue;
      const reading = readings.find((one) => one.id === phoneId);
      phoneCalendars[phoneId] = id;
      if (reading) {
        changes.push(...replaceCalendar(records, id, copyOf(reading, local.sharesCalendarTitles)));
      } else if (records.calendar.has(id)) {
        // It has left the phone. It stays chosen, in case its account comes back.
        changes.push(...removeCalendar(id)(records, context));
        phoneCalendars[phoneId] = context.newId();
      }
    }
    const phoneEventTitles = titlesBySpan(readings.filter(({ id }) => id in phoneCalendars));
    const fields = { phoneCalendars, phoneEventTitles };
    if (changes.length === 0 && dequal({ ...local, ...fields }, local)) return {};
    return { ...editPatch(data, changes, context), local: fields };
  };
}

export function chooseCalendar(phoneId: string, isChosen: boolean): PatchMaker {
  return (data, context) => {
    const { [phoneId]: id = context.newId(), ...others } = data.local.phoneCalendars;
    if (isChosen) return { local: { phoneCalendars: { ...others, [phoneId]: id } } };
    const changes = removeCalendar(id)(data.records, context);
    return { ...editPatch(data, changes, context), local: { phoneCalendars: others } };
  };
}

/** Takes the titles out of the synced records, even while the phone's calendars can't be read. */
export const keepTitlesHere: PatchMaker = (data, context) => {
  const ids = Object.values(data.local.phoneCalendars);
  const changes = ids.flatMap((id) => withoutTitles(data.records, id));
  return { ...editPatch(data, changes, context), local: { sharesCalendarTitles: false } };
};
