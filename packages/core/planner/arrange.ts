import type { PlanBlock } from "../records";
import type { Availability } from "./availability";
import { afterGivingWay } from "./giving-way";
import { HOLD_AHEAD_MS, holdsAmong } from "./holds";
import { Layout, type Slot } from "./layout";
import { withDeadlinesKept } from "./protect";
import type { Job } from "./queue";
import { byStart } from "./spans";

const SETTLING_ROUNDS = 4;

/** The planned blocks that keep their place. */
export function holdsFor(
  planned: readonly PlanBlock[],
  queue: readonly Job[],
  availability: Availability,
): readonly Slot[] {
  return afterGivingWay(holdsAmong(planned, queue, availability), queue, availability);
}

/**
 * A plan's first blocks are held in the next replan, and protection may choose otherwise around
 * them. Following that through now gives a plan that the next replan leaves alone.
 */
function protectedLayout(
  holds: readonly Slot[],
  queue: readonly Job[],
  availability: Availability,
  roundsLeft = SETTLING_ROUNDS,
): Layout {
  const settled = (layout: Layout): Layout => {
    const first = layout.slots.filter(({ start }) => start <= availability.now + HOLD_AHEAD_MS);
    const next = afterGivingWay(first.sort(byStart), queue, availability);
    const isSame = next.length === holds.length && next.every((slot) => holds.includes(slot));
    return isSame || roundsLeft === 0
      ? layout
      : protectedLayout(next, queue, availability, roundsLeft - 1);
  };
  const held = Layout.around(holds, availability);
  const byScore = held.copy().placeAll(queue);
  const losesNone = (layout: Layout): boolean =>
    queue.every((job) => byScore.isAtRisk(job) || !layout.isAtRisk(job));

  for (const candidate of new Set([withDeadlinesKept(held, byScore, queue), byScore])) {
    const layout = settled(candidate);
    if (losesNone(layout)) return layout;
  }
  return byScore;
}

/** Lays the queue out around the planned blocks that are held. */
export function arrange(
  planned: readonly PlanBlock[],
  queue: readonly Job[],
  availability: Availability,
  protectDeadlines: boolean,
): Layout {
  const holds = holdsFor(planned, queue, availability);
  return protectDeadlines
    ? protectedLayout(holds, queue, availability)
    : Layout.around(holds, availability).placeAll(queue);
}
