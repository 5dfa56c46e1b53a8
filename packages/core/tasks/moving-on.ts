import { availabilityOf, intoHistory, plannedBlocks, revisedPlan } from "../planner";
import { changeSettings, type Edit } from "../records";
import { addDays, dateAt, epochAt, toInstant, weekdayOf } from "../time";
import { getDayBoundary } from "./day-boundary";
import { updateTask } from "./editing";
import { plannedBlockById, taskById } from "./look-up";

/** "Not now". */
export function releaseBlock(blockId: string): Edit {
  return (records) => intoHistory([plannedBlockById(records, blockId)], { state: "released" });
}

export type Postponement = "tomorrow" | "nextWeek";

/** Sets `notBefore` to the start of tomorrow or next Monday, or to the end of a night shift if later. */
export function postponeTask(taskId: string, until: Postponement): Edit {
  return (records, context) => {
    const { timeZone } = records.settings;
    const today = dateAt(context.now, timeZone);
    const date = addDays(today, until === "tomorrow" ? 1 : 8 - weekdayOf(today));
    const dayBoundary = getDayBoundary(
      availabilityOf(records, context),
      taskById(records, taskId).context,
    );
    const notBefore = toInstant(Math.max(epochAt(date, "00:00", timeZone), dayBoundary));
    return updateTask(taskId, { notBefore })(records, context);
  };
}

/** Makes every block that has ended without a tick missed. */
export function planAgain(): Edit {
  return (records, { now }) => {
    const ended = plannedBlocks(records).filter(({ end }) => Date.parse(end) <= now);
    return intoHistory(ended, { state: "missed" });
  };
}

/** "Done for today" closes the work hours up to the day boundary. Private blocks stay planned. */
export function finishWorkForToday(): Edit {
  return (records, context) => {
    const workPausedUntil = toInstant(getDayBoundary(availabilityOf(records, context), "work"));
    const staying = plannedBlocks(records).filter(
      ({ taskId, end }) =>
        Date.parse(end) <= context.now || taskById(records, taskId).context !== "work",
    );
    return [
      ...changeSettings({ workPausedUntil })(records, context),
      { kind: "plan", record: revisedPlan(records.plan, staying, context) },
    ];
  };
}

/** Takes "Done for today" back. */
export function resumeWork(): Edit {
  return changeSettings({ workPausedUntil: null });
}
