import {
  deleteAppointment,
  removeCalendar,
  replaceCalendar,
  saveAppointment,
} from "@hourfern/core/busy";
import { blockDates, removeWindows, saveWindows, unblockDates } from "@hourfern/core/hours";
import {
  changeSettings,
  CONTEXTS,
  EMPTY_TASK_DRAFT,
  live,
  PRIORITIES,
  repeatRuleSchema,
  type Edit,
  type RepeatRule,
  type Task,
} from "@hourfern/core/records";
import { editFollowing, stopRepeating } from "@hourfern/core/repeats";
import * as tasks from "@hourfern/core/tasks";
import { addDays, HOUR_MS, toInstant, toWallTime } from "@hourfern/core/time";

import type { EngineState } from "@/state/engine";

import type { Dice } from "./dice";

const RULES = [
  { unit: "day", interval: 3 },
  { unit: "week" },
  { unit: "day", afterDone: true },
  { unit: "day", count: 3 },
];

/** Something that a user could do on this device now. `text` is used by no other edit. */
export function randomEdit(
  dice: Dice,
  { records, outlook, now }: EngineState,
  text: string,
): [name: string, edit: Edit] {
  const { pick, below, oneIn } = dice;
  const idIn = (list: ReadonlyMap<string, { id: string; deleted: boolean }>): string =>
    pick(live(list)).id;
  const taskWhere = (fits: (task: Task) => boolean): string =>
    pick(live(records.task).filter(fits)).id;
  // Far-off instances are left alone, so that the devices often meet on the same task.
  const open = (): string =>
    taskWhere(
      ({ status, occurrenceDate }) =>
        status === "open" && (occurrenceDate ?? "") <= addDays(outlook.today, 3),
    );
  const instance = (): string =>
    taskWhere(({ seriesId, status }) => seriesId !== null && status === "open");
  const block = (): string => pick(records.plan.blocks.slice(0, 3)).id;
  const soon = (): string => toInstant(now + (1 + below(72)) * HOUR_MS);
  const date = (): string => addDays(outlook.today, below(4));
  const duration = (): number => pick([15, 30, 60, 180, 480]);
  const rule = (): RepeatRule => repeatRuleSchema.parse(pick(RULES));
  const hours = (from = 7 + below(8)) => ({
    start: toWallTime(from * 60),
    end: toWallTime((from + 1 + below(4)) * 60),
  });
  const add = (repeat: RepeatRule | null): Edit =>
    tasks.addTasks([
      {
        ...EMPTY_TASK_DRAFT,
        title: text,
        context: pick(CONTEXTS),
        durationMin: duration(),
        priority: pick(PRIORITIES),
        splittable: oneIn(2),
        deadline: oneIn(3) ? soon() : null,
        repeat,
      },
    ]);
  const importCalendar = (): Edit => {
    const known = live(records.calendar)[0]?.id;
    const start = soon();
    const events = [{ start, end: toInstant(Date.parse(start) + 2 * HOUR_MS), title: text }];
    const calendar = {
      name: text,
      source: "file" as const,
      until: date(),
      fileName: "",
      sampleUids: [],
    };
    const months = [{ month: start.slice(0, 7), index: 0, events }];
    return (current, { newId }) => replaceCalendar(current, known ?? newId(), { calendar, months });
  };

  const choices: Record<string, [weight: number, make: () => Edit]> = {
    add: [8, () => add(null)],
    rename: [8, () => tasks.updateTask(open(), { title: text })],
    note: [5, () => tasks.updateTask(open(), { notes: text })],
    resize: [2, () => tasks.updateTask(open(), { durationMin: duration() })],
    deadline: [2, () => tasks.updateTask(open(), { deadline: soon() })],
    order: [3, () => tasks.updateTask(open(), { afterTaskIds: [open()] })],
    delete: [2, () => tasks.deleteTask(open())],
    archive: [1, () => tasks.archiveTask(open())],
    done: [4, () => tasks.finishTask(open())],
    tick: [4, () => tasks.finishBlock(block())],
    reopen: [4, () => tasks.reopenTask(taskWhere(({ status }) => status === "done"))],
    notNow: [3, () => tasks.releaseBlock(block())],
    postpone: [2, () => tasks.postponeTask(open(), pick(["tomorrow", "nextWeek"] as const))],
    startNow: [3, () => tasks.startNow(open())],
    extend: [
      2,
      () =>
        tasks.extendBlock(
          pick(
            records.plan.blocks.filter(
              ({ start, end }) => Date.parse(start) <= now && now < Date.parse(end),
            ),
          ).id,
        ),
    ],
    planAgain: [1, tasks.planAgain],
    doneForToday: [1, tasks.finishWorkForToday],
    repeat: [2, () => add(rule())],
    editFollowing: [
      2,
      () => editFollowing(instance(), oneIn(2) ? { title: text } : { repeat: rule() }),
    ],
    stopRepeating: [1, () => stopRepeating(instance())],
    appointment: [
      2,
      () =>
        saveAppointment(
          { title: text, date: date(), ...hours(), repeat: null },
          oneIn(2) ? undefined : idIn(records.appointment),
        ),
    ],
    cancelAppointment: [1, () => deleteAppointment(idIn(records.appointment))],
    importCalendar: [2, importCalendar],
    removeCalendar: [1, () => removeCalendar(idIn(records.calendar))],
    addWindow: [4, () => saveWindows({ weekdays: [6], ...hours(), context: pick(CONTEXTS) })],
    moveWindow: [
      1,
      () => {
        const { id, weekday, context } = pick(live(records.timeWindow));
        return saveWindows({ weekdays: [weekday], ...hours(), context }, { editing: [id] });
      },
    ],
    removeWindow: [1, () => removeWindows([idIn(records.timeWindow)])],
    blockDate: [1, (day = date()) => blockDates({ first: day, last: day, label: text })],
    unblockDate: [1, () => unblockDates([idIn(records.blockedDate)])],
    settings: [
      3,
      () =>
        changeSettings(
          pick([
            { breakMin: below(20) },
            { protectDeadlines: oneIn(2) },
            { dailyWorkLimitMin: 240 },
            { timeZone: "America/New_York" },
          ]),
        ),
    ],
  };
  const [name, make] = dice.weighted(
    Object.entries(choices).map(
      ([label, [weight, maker]]) => [weight, [label, maker] as const] as const,
    ),
  );
  return [name, make()];
}
