import { z } from "zod";

import { contextField } from "../records";
import { shownBlockSchema } from "../reminders";

// The iOS widget decodes these shapes in targets/widget/Snapshot.swift.

export const widgetTaskSchema = z.object({
  block: shownBlockSchema,
  title: z.string(),
  context: contextField,
  /** The block's start as the user reads it, such as "13:00". */
  time: z.string(),
  /** Its start and end, such as "13:00–16:00". */
  timeRange: z.string(),
});
export type WidgetTask = z.infer<typeof widgetTaskSchema>;

/** What the widgets show from one moment until the next entry's. */
export const widgetEntrySchema = z.object({
  /** Epoch milliseconds. */
  from: z.number(),
  /** Positions in the snapshot's `tasks`, in time order. */
  queue: z.array(z.int()),
  /** How many of the day's tasks are open. */
  left: z.int(),
  /** The day's blocks are all over, so the queue holds those that were never ticked. */
  fromEarlier: z.boolean(),
});
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;

export const widgetSnapshotSchema = z.object({
  tasks: z.array(widgetTaskSchema),
  entries: z.array(widgetEntrySchema),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export const EMPTY_SNAPSHOT: WidgetSnapshot = { tasks: [], entries: [] };

/** A tick that the iOS widget keeps until the app next runs. */
export const widgetTickSchema = z.object({
  /** Rises with each tick, so that the app can say how far it has come. */
  serial: z.int(),
  block: shownBlockSchema,
  /** Epoch milliseconds. */
  at: z.number(),
});
export type WidgetTick = z.infer<typeof widgetTickSchema>;

export const TOP_TASKS = 3;

export interface WidgetContent extends Pick<WidgetEntry, "left" | "fromEarlier"> {
  tasks: WidgetTask[];
}

export function widgetContentAt(snapshot: WidgetSnapshot, now: number): WidgetContent {
  const entry = snapshot.entries.filter(({ from }) => from <= now).at(-1);
  if (!entry) return { tasks: [], left: 0, fromEarlier: false };
  const tasks = entry.queue.slice(0, TOP_TASKS).flatMap((index) => snapshot.tasks[index] ?? []);
  return { tasks, left: entry.left, fromEarlier: entry.fromEarlier };
}
