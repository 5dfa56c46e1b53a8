import { nextEntryOf, partLabel, plannedEntries, type BlockEntry } from "@hourfern/core/agenda";
import { InputError, type Edit, type Task } from "@hourfern/core/records";
import {
  archiveTask,
  extendBlock,
  finishBlock,
  finishTask,
  postponeTask,
  releaseBlock,
  reopenTask,
  startNow,
} from "@hourfern/core/tasks";
import { daysBetween, formatDuration, weekdayOf } from "@hourfern/core/time";

import type { Format } from "@/lib/format";
import { lightHaptic } from "@/lib/haptics";
import { showToast, type ToastAction } from "@/lib/overlays";
import { useFormat } from "@/lib/use-format";

import type { Engine } from "./engine";
import { useRuntime } from "./runtime-context";

/** A function is called after the replan, so that it can say what came of the edit. */
type Message = string | (() => string);

interface TaskActions {
  /** Runs any edit with a haptic, a message and Undo. A refusal shows its reason instead. */
  run: (edit: Edit, message: Message, offers?: ToastAction[]) => void;
  /** Runs an edit that moves a task, and says where the task went. */
  move: (task: Task, edit: Edit, offers?: ToastAction[]) => void;
  finishTask: (task: Task) => void;
  finishBlock: (entry: BlockEntry) => void;
  notNow: (entry: BlockEntry) => void;
  startNow: (task: Task) => void;
  extend: (entry: BlockEntry) => void;
  reopen: (task: Task) => void;
  archive: (task: Task) => void;
}

const named = (task: Task): string => `“${task.title}”`;

function createTaskActions(engine: Engine, format: Format): TaskActions {
  const state = engine.store.getState;
  const latest = (task: Task): Task => state().records.task.get(task.id) ?? task;

  const run: TaskActions["run"] = (edit, message, offers) => {
    try {
      const { undo } = engine.edit(edit);
      lightHaptic();
      showToast({
        message: typeof message === "string" ? message : message(),
        action: { label: "Undo", onPress: undo },
        offers,
      });
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      showToast({ message: error.message });
    }
  };

  const whereItWent = (task: Task): string => {
    const next = nextEntryOf(state().records, task.id, state().now);
    if (!next) return `${named(task)} found no room in the next two weeks`;
    return `${named(task)} moved to ${format.dayTime(next.start, { inSentence: true })}`;
  };
  const move: TaskActions["move"] = (task, edit, offers) =>
    run(edit, () => whereItWent(task), offers);

  /** Offered only where they would be later than the block already was. */
  const laterStarts = ({ task, block }: BlockEntry): ToastAction[] => {
    const daysAhead = daysBetween(format.today, block.date);
    const choices = [
      { label: "Tomorrow", until: "tomorrow", isLater: daysAhead < 1 },
      { label: "Next week", until: "nextWeek", isLater: weekdayOf(format.today) + daysAhead <= 7 },
    ] as const;
    return choices
      .filter(({ isLater }) => isLater)
      .map(({ label, until }) => ({
        label,
        onPress: () => move(task, postponeTask(task.id, until)),
      }));
  };

  return {
    run,
    move,
    finishTask(task) {
      const part = plannedEntries(state().records).find((entry) => entry.task.id === task.id)?.part;
      run(
        finishTask(task.id),
        part ? `${named(task)} done, with all its parts` : `${named(task)} done`,
      );
    },
    finishBlock: ({ block, task, part }) =>
      run(finishBlock(block.id), () =>
        part && latest(task).status === "open"
          ? `${named(task)}: ${partLabel(part)} done`
          : `${named(task)} done`,
      ),
    notNow: (entry) => move(entry.task, releaseBlock(entry.block.id), laterStarts(entry)),
    startNow: (task) => run(startNow(task.id), `${named(task)} started`),
    extend: ({ block, task }) =>
      run(
        extendBlock(block.id),
        () => `${named(task)} now gets ${formatDuration(latest(task).durationMin)}`,
      ),
    reopen: (task) => run(reopenTask(task.id), `${named(task)} reopened`),
    archive: (task) => run(archiveTask(task.id), `${named(task)} archived`),
  };
}

export function useTaskActions(): TaskActions {
  return createTaskActions(useRuntime().engine, useFormat());
}
