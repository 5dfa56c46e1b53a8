import { replan, tryEdit, type Outlook, type Replanned } from "@hourfern/core/planner";
import {
  EMPTY_TASK_DRAFT,
  live,
  UNSTAMPED,
  type Change,
  type Edit,
  type EditContext,
  type PlanBlock,
  type Records,
  type Task,
  type TaskDraft,
} from "@hourfern/core/records";
import { addTasks } from "@hourfern/core/tasks";
import { wallTimeAt } from "@hourfern/core/time";

import { at, aTask, momentAt, MONDAY_10, newId, recordsOf, type Account } from "./builders";

export const HIGH = { priority: "high", importance: 5 } as const;
export const LOW = { priority: "low", importance: 1 } as const;

/** A wall time on a day of January 2027, in which the 11th is a Monday. */
export function jan(day: number, time: string): string {
  return `2027-01-${String(day).padStart(2, "0")} ${time}`;
}

/** The horizon's last date with hours of `context`, or its last date if it has no such hours. */
export function getLastDateWithHours({ days }: Outlook, context: Task["context"]): string {
  const day = days.findLast(({ hours }) => hours.some((span) => span.context === context));
  return (day ?? days.at(-1))?.date ?? "";
}

export function blockedDate(date: string): Change {
  const record = { ...UNSTAMPED, id: newId(), deleted: false, date, label: "Away" };
  return { kind: "blockedDate", record: { ...record, reason: "manual" } };
}

/** One user's records, replanned after each edit and each step of the clock. */
export class Planning {
  result: Replanned;

  constructor(
    records: Records,
    public context: EditContext,
  ) {
    this.result = replan(records, context);
  }

  get records(): Records {
    return this.result.records;
  }

  get outlook(): Outlook {
    return this.result.outlook;
  }

  /** Each planned block as "11 10:00–11:00 Title", led by its day of the month. */
  get lines(): string[] {
    return this.records.plan.blocks.map((block) => this.lineOf(block));
  }

  get history(): string[] {
    return live(this.records.planBlock).map((block) => `${block.state} ${this.lineOf(block)}`);
  }

  get unscheduled(): string[] {
    return this.outlook.unscheduled.map(
      ({ taskId, reason, minutes }) => `${this.titleOf(taskId)}: ${minutes} min, ${reason}`,
    );
  }

  at(wall: string): this {
    this.context = { ...this.context, now: at(wall) };
    return this.edit(() => []);
  }

  edit(edit: Edit): this {
    this.result = tryEdit(this.records, edit, this.context);
    return this;
  }

  add(title: string, fields: Partial<TaskDraft> = {}): this {
    return this.edit(addTasks([{ ...EMPTY_TASK_DRAFT, durationMin: 60, title, ...fields }]));
  }

  onTask<Rest extends unknown[]>(
    title: string,
    editOf: (taskId: string, ...rest: Rest) => Edit,
    ...rest: Rest
  ): this {
    return this.edit(editOf(this.task(title).id, ...rest));
  }

  onBlock(title: string, editOf: (blockId: string) => Edit): this {
    return this.edit(editOf(this.block(title).id));
  }

  task(title: string): Task {
    const task = live(this.records.task).find((candidate) => candidate.title === title);
    if (!task) throw new Error(`There is no task "${title}"`);
    return task;
  }

  /** The task's first planned block. */
  block(title: string): PlanBlock {
    const block = this.records.plan.blocks.find(({ taskId }) => this.titleOf(taskId) === title);
    if (!block) throw new Error(`"${title}" has no planned block`);
    return block;
  }

  /** A second device with the same records. */
  fork(): Planning {
    return new Planning(this.records, this.context);
  }

  private titleOf(taskId: string): string | undefined {
    return this.records.task.get(taskId)?.title;
  }

  private lineOf({ date, start, end, taskId }: PlanBlock): string {
    const { timeZone } = this.records.settings;
    const times = [start, end].map((instant) => wallTimeAt(Date.parse(instant), timeZone));
    return `${date.slice(8)} ${times.join("–")} ${this.titleOf(taskId)}`;
  }
}

/** Plans tasks by title. They are days old, take an hour and tie in the order given. */
export function planning(
  tasks: Record<string, Partial<Task>>,
  { now = MONDAY_10, ...account }: Account & { now?: string } = {},
): Planning {
  const created = Object.entries(tasks).map(([title, fields], index) =>
    aTask({ title, createdAt: `2027-01-01T08:0${index}:00.000Z`, ...fields }),
  );
  return new Planning(recordsOf({ ...account, tasks: created }), momentAt(now));
}
