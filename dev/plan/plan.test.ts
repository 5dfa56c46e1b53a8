import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { instant, newId, windowsOn } from "@test/support/builders";

import type { Replay } from "./replay.mjs";

const folder = mkdtempSync(join(tmpdir(), "hourfern-plan-"));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name: string, content: string | object): string {
  const path = join(folder, name);
  writeFileSync(path, typeof content === "string" ? content : JSON.stringify(content));
  return path;
}

function plan(
  args: string[],
  TZ = "UTC",
): { plans: Replay[]; errors: string; status: number | null } {
  const { stdout, stderr, status } = spawnSync("npm", ["run", "-s", "plan", "--", ...args], {
    encoding: "utf8",
    env: { ...process.env, TZ },
  });
  const lines = stdout.split("\n").filter(Boolean);
  return { plans: lines.map((line) => JSON.parse(line) as Replay), errors: stderr, status };
}

const taskId = newId();
const stamp = { userId: null, updatedAt: "2027-03-24T08:00:00Z" };

/** Thursday before Easter at 16:30, with Wednesday's block unticked and no optional field. */
const EXPORT = {
  format: "hourfern",
  version: 1,
  exportedAt: "2027-03-25T16:30:00+01:00",
  settings: {
    ...stamp,
    timeZone: "Europe/Berlin",
    reminderLeadMin: 10,
    notificationsOn: true,
    holidayCountry: "DEU",
    skipHolidays: true,
    onboarded: true,
  },
  timeWindows: windowsOn([1, 2, 3, 4, 5], "09:00", "17:00", "work"),
  blockedDates: [],
  tasks: [
    {
      ...stamp,
      id: taskId,
      title: "Draft invoice",
      notes: "",
      context: "work",
      durationMin: 60,
      priority: "high",
      importance: 5,
      deadline: null,
      splittable: false,
      status: "open",
      rescheduleCount: 0,
      atRisk: false,
      completedAt: null,
      createdAt: stamp.updatedAt,
      deleted: false,
    },
  ],
  planBlocks: [
    {
      ...stamp,
      id: newId(),
      taskId,
      date: "2027-03-24",
      start: "2027-03-24T09:00:00Z",
      end: "2027-03-24T10:00:00Z",
      state: "planned",
      planVersion: 1,
    },
  ],
};

test("an export is rolled over and replanned, and its output replays unchanged in another zone", () => {
  const original = saved("export.json", EXPORT);
  const [first] = plan([original], "Asia/Tokyo").plans;
  expect(first).toMatchObject({
    tasks: [{ rescheduleCount: 1 }],
    planBlocks: [{ state: "missed" }, { state: "planned", start: instant("2027-03-30 09:00") }],
    unscheduled: [],
  });

  const same = { ...first, replanMs: expect.any(Number) as number };
  const again = plan([original, saved("output.json", first ?? {})], "America/Los_Angeles");
  expect(again).toEqual({ plans: [same, same], errors: "", status: 0 });
});

test("a calendar, a typed line and an imported file go in before planning", () => {
  const event = "BEGIN:VEVENT\nUID:1\nDTSTART:20270330T070000Z\nDTEND:20270330T080000Z\nEND:VEVENT";
  const { plans } = plan([
    saved("export.json", EXPORT),
    ...["--calendar", saved("work.ics", `BEGIN:VCALENDAR\n${event}\nEND:VCALENDAR\n`)],
    ...["--import", saved("tasks.csv", "Title,Priority\nCall the printer,Low\n")],
    ...["--add", "Paint the hallway 4h #private"],
  ]);
  expect(plans).toMatchObject([
    {
      tasks: [{ title: "Draft invoice" }, { title: "Call the printer" }, { durationMin: 240 }],
      busy: [{ start: instant("2027-03-30 09:00"), end: instant("2027-03-30 10:00") }],
      unscheduled: [{ reason: "no matching time window" }],
    },
  ]);
  expect(plans[0]?.planBlocks.at(-1)).toMatchObject({ taskId, start: instant("2027-03-30 10:00") });
});

test("a faulty file is named with its field, fails the command and stops no other file", () => {
  const faulty = saved(
    "faulty.json",
    JSON.stringify(EXPORT).replace('"durationMin":60', '"durationMin":485'),
  );
  const { plans, errors, status } = plan([faulty, "absent.json", saved("export.json", EXPORT)]);
  expect(errors).toMatch(/faulty\.json: .*durationMin.*\nabsent\.json: The file can't be read/);
  expect([plans.length, status]).toEqual([1, 1]);
});
