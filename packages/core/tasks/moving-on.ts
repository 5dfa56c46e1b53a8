import { intoHistory, plannedBlocks, revisedPlan } from "../planner";
import { changeSettings, type Edit } from "../records";
import { addDays, dateAt, epochAt, toInstant, weekdayOf } from "../time";
import { updateTask } from "./editing";
import { plannedBlockById, taskById } from "./look-up";

/** "Not now". */
export function releaseBlock(blockId: string): Edit {
  return (records) => intoHistory([plannedBlockById(records, blockId)], { state: "released" });
}

export type Postponement = "tomorrow" | "nextWeek";

/** Sets the earliest start to the beginning of tomorrow or of next Monday. */
export function postponeTask(taskId: string, until: Postponement): Edit {
  return (records, context) => {
    const { timeZone } = records.settings;
    const today = dateAt(context.now, timeZone);
    const date = addDays(today, until === "tomorrow" ? 1 : 8 - weekdayOf(today));
    const notBefore = toInstant(epochAt(date, "00:00", timeZone));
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

/** "Done for today" closes the rest of today's work hours. Private tasks stay. */
export function finishWorkForToday(): Edit {
  return (records, context) => {
    const workDoneOn = dateAt(context.now, records.settings.timeZone);
    const staying = plannedBlocks(records).filter(
      ({ taskId, end }) =>
        Date.parse(end) <= context.now || taskById(records, taskId).context !== "work",
    );
    return [
      ...changeSettings({ workDoneOn })(records, context),
      { kind: "plan", record: revisedPlan(records.plan, staying, context) },
    ];
  };
}

/** Takes "Done for today" back. */
export function resumeWork(): Edit {
  return changeSettings({ workDoneOn: null });
}
