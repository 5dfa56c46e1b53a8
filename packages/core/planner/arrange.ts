import type { PlanBlock } from "../records";
import type { Availability } from "./availability";
import { afterGivingWay } from "./giving-way";
import { holdsAmong } from "./holds";
import { Layout } from "./layout";
import { withDeadlinesKept } from "./protect";
import type { Job } from "./queue";

/** A layout of nothing but the blocks that keep their place. */
export function heldLayout(
  planned: readonly PlanBlock[],
  queue: readonly Job[],
  availability: Availability,
): Layout {
  const holds = afterGivingWay(holdsAmong(planned, queue, availability), queue, availability);
  return Layout.around(holds, availability);
}

export function arrange(
  planned: readonly PlanBlock[],
  queue: readonly Job[],
  availability: Availability,
  protectDeadlines: boolean,
): Layout {
  const held = heldLayout(planned, queue, availability);
  const byScore = held.copy().placeAll(queue);
  return protectDeadlines ? withDeadlinesKept(held, byScore, queue) : byScore;
}
