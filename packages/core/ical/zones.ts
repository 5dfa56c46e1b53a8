import ICAL from "ical.js";
import { findIana } from "windows-iana";

import { cached } from "../cache";
import { DAY_MS, epochAt, isTimeZone, MINUTE_MS, toInstant } from "../time";

/** A wall-clock reading as milliseconds, as if the clock stood in UTC. */
export type Wall = number;

/** Gives the epoch milliseconds at which a zone's clocks show `wall`. */
export type Zone = (wall: Wall) => number;

export const UTC: Zone = (wall) => wall;

/** Asking for an offset is slow, so it is asked once a day, except on the days when it changes. */
function zoneWith(offsetAt: (wall: Wall) => number): Zone {
  const atMidnight = cached((day: number) => offsetAt(day * DAY_MS));
  return (wall) => {
    const day = Math.floor(wall / DAY_MS);
    return wall - (atMidnight(day) === atMidnight(day + 1) ? atMidnight(day) : offsetAt(wall));
  };
}

function ianaZone(name: string): Zone {
  return zoneWith((wall) => {
    const minute = Math.floor(wall / MINUTE_MS) * MINUTE_MS;
    const text = toInstant(minute);
    return minute - epochAt(text.slice(0, 10), text.slice(11, 16), name);
  });
}

/** Reads "Europe/Berlin", "W. Europe Standard Time" and "/mozilla.org/20050126_1/Europe/Berlin". */
function ianaName(tzid: string): string | undefined {
  const path = tzid.split("/");
  const endings = [3, 2, 1].map((length) => path.slice(-length).join("/"));
  return [...findIana(tzid, "001"), ...endings].find(isTimeZone);
}

/** ical.js expands a zone's rules without a limit, so only those of a real zone are let through. */
const UNUSUAL_RULE = /^RRULE(?!.*FREQ=YEARLY)|BY(HOUR|MINUTE|SECOND)=\d+,/i;

function definedZone(tzid: string, definitions: readonly string[][]): Zone | undefined {
  const component = definitions
    .filter((lines) => !lines.some((line) => UNUSUAL_RULE.test(line)))
    .map((lines) => ICAL.Component.fromString(lines.join("\r\n")))
    .find((zone) => zone.getFirstPropertyValue("tzid") === tzid);
  if (!component?.getAllSubcomponents().length) return undefined;
  const zone = new ICAL.Timezone(component);
  return zoneWith(
    (wall) => zone.utcOffset(ICAL.Time.fromDateTimeString(toInstant(wall).slice(0, 19))) * 1000,
  );
}

export interface Zones {
  /** The user's zone, which holds for dates and for times that name none. */
  home: Zone;
  named: (tzid: string) => Zone;
  /** The names that `named` could make nothing of, and read as `home`. */
  unknown: ReadonlySet<string>;
}

/** A known name wins over the file's own definition, which is often cut short or out of date. */
export function zonesOf(definitions: readonly string[][], homeZone: string): Zones {
  const home = ianaZone(homeZone);
  const unknown = new Set<string>();
  const named = cached((tzid: string) => {
    const name = ianaName(tzid);
    const zone = name === undefined ? definedZone(tzid, definitions) : ianaZone(name);
    if (!zone) unknown.add(tzid);
    return zone ?? home;
  });
  return { home, named, unknown };
}
