import { isOpen } from "../planner";
import { MAX_DURATION_MIN, type Records, type Task } from "../records";

export interface SlippingTask {
  task: Task;
  /** Whether allowing it to be split would let the planner split it. */
  canSplit: boolean;
  /** A more generous estimate, or null at the longest duration. */
  longerMin: number | null;
}

const SLIPS_WORTH_A_LOOK = 2;
const QUARTER_MIN = 15;

function halfAsLongAgain(minutes: number): number | null {
  const longer = Math.min(Math.ceil((minutes * 1.5) / QUARTER_MIN) * QUARTER_MIN, MAX_DURATION_MIN);
  return longer > minutes ? longer : null;
}

/** Open tasks that were missed on several days, the worst first. */
export function slippingTasks(records: Records): SlippingTask[] {
  return [...records.task.values()]
    .filter((task) => task.rescheduleCount >= SLIPS_WORTH_A_LOOK && isOpen(task))
    .sort((a, b) => b.rescheduleCount - a.rescheduleCount)
    .map((task) => ({
      task,
      canSplit: !task.splittable && task.durationMin >= 2 * QUARTER_MIN,
      longerMin: halfAsLongAgain(task.durationMin),
    }));
}
