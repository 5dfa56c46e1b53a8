import {
  CONTEXTS,
  derivedId,
  PRIORITIES,
  repeatRuleSchema,
  UNSTAMPED,
  type Change,
  type EditContext,
  type Records,
} from "@hourfern/core/records";
import { addDays, epochAt, HOUR_MS, MINUTE_MS, toInstant, toWallTime } from "@hourfern/core/time";
import { aTask, newId, recordsOf, windowsOn } from "@test/support/builders";
import { blockedDate } from "@test/support/planning";
import fc from "fast-check";

const ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "America/Santiago",
];
/** An ordinary Monday, and days on or shortly before the clock changes of those zones. */
const FIRST_DATES = ["2027-01-11", "2027-03-13", "2027-03-27", "2027-09-04", "2027-10-31"];

/** Evenly spread, where fast-check's integers favour the ends of their range. */
export const upTo = (max: number): fc.Arbitrary<number> => fc.noBias(fc.nat(max));
const sometimes = <T>(value: fc.Arbitrary<T>): fc.Arbitrary<T | null> =>
  fc.oneof(fc.constant(null), fc.constant(null), value);

export const durations = fc.oneof(upTo(11), upTo(35), upTo(95)).map((steps) => 5 + 5 * steps);

export const taskContents = fc.record({
  context: fc.constantFrom("work", ...CONTEXTS),
  durationMin: durations,
  priority: fc.constantFrom(...PRIORITIES),
  importance: upTo(4).map((step) => step + 1),
  splittable: fc.boolean(),
});

/** A day cut at half hours into work, private and closed pieces, for several weekdays. */
const windows = fc
  .record({
    cuts: fc.uniqueArray(upTo(46), { minLength: 1, maxLength: 5 }),
    uses: fc.array(fc.constantFrom(...CONTEXTS, "work", null), { minLength: 6, maxLength: 6 }),
    weekdays: fc.constantFrom([1, 2, 3, 4, 5, 6, 7], [1, 2, 6, 7], [1, 6]),
  })
  .map(({ cuts, uses, weekdays }) => {
    const times = [...cuts].sort((a, b) => a - b).map((cut) => toWallTime(30 + 30 * cut));
    return [...times, "24:00"].flatMap((end, index) => {
      const context = uses[index];
      return context ? windowsOn(weekdays, times[index - 1] ?? "00:00", end, context) : [];
    });
  });

const extraSettings = fc.record({
  protectDeadlines: fc.boolean(),
  breakMin: fc.constantFrom(0, 0, 5, 15),
  appointmentMarginMin: fc.constantFrom(0, 10),
  dailyWorkLimitMin: sometimes(fc.constantFrom(120, 300)),
});

const tasks = fc.record({
  content: taskContents,
  dueInHours: fc.oneof(fc.constant(null), upTo(80), upTo(400)),
  startsInHours: sometimes(upTo(60)),
  waitsFor: sometimes(upTo(20)),
  ageInHours: upTo(3),
});

export interface Start {
  records: Records;
  context: EditContext;
}

/** Without `extras`, an account uses nothing but windows, days off and plain tasks. */
export function accounts({ extras }: { extras: boolean }): fc.Arbitrary<Start> {
  const parts = fc.record({
    timeZone: fc.constantFrom(...ZONES),
    date: fc.constantFrom(...FIRST_DATES),
    second: upTo(80_000),
    windows: fc.oneof(fc.constant(undefined), windows),
    settings: extras ? extraSettings : fc.constant({}),
    blockedIn: upTo(20),
    holidayIn: upTo(20),
    meetings: fc.array(fc.tuple(upTo(1300), upTo(120), fc.boolean()), {
      maxLength: extras ? 4 : 0,
    }),
    tasks: fc.array(tasks, { maxLength: 30, size: "max" }),
  });
  return parts.map(({ timeZone, date, ...part }) => {
    const now = epochAt(date, "00:00", timeZone) + part.second * 1000;
    const inHours = (hours: number): string => toInstant(now - (now % MINUTE_MS) + hours * HOUR_MS);
    const meetings = part.meetings.map(([start, length, daily]): Change => {
      const times = {
        date,
        timeZone,
        start: toWallTime(start),
        end: toWallTime(start + length + 1),
      };
      const repeat = daily ? repeatRuleSchema.parse({ unit: "day" }) : null;
      const record = { ...UNSTAMPED, ...times, id: newId(), deleted: false, title: "Call", repeat };
      return { kind: "appointment", record };
    });
    const records = recordsOf({
      settings: { ...part.settings, timeZone, skipHolidays: true },
      windows: part.windows,
      more: [blockedDate(addDays(date, part.blockedIn)), ...meetings],
      tasks: part.tasks.map(({ content, dueInHours, startsInHours, waitsFor, ageInHours }, index) =>
        aTask({
          ...content,
          id: derivedId(`task ${index}`),
          createdAt: inHours(-1 - ageInHours),
          deadline: dueInHours === null ? null : inHours(dueInHours - 5),
          notBefore: extras && startsInHours !== null ? inHours(startsInHours) : null,
          afterTaskIds:
            extras && waitsFor !== null && waitsFor < index ? [derivedId(`task ${waitsFor}`)] : [],
        }),
      ),
    });
    const holidays = new Map([[addDays(date, part.holidayIn), "Holiday"]]);
    return { records, context: { now, clockOffsetMs: 0, holidays, newId } };
  });
}
