export { arrange } from "./arrange";
export { availabilityOf, type Availability } from "./availability";
export { nextBlockId, plannedBlock, revisedPlan } from "./blocks";
export { doneBlocksOf, minutesIn } from "./history";
export type { HorizonDay } from "./horizon";
export * from "./outlook";
export { Layout, type Slot } from "./layout";
export type { Job } from "./queue";
export { replan, tryEdit, withEdit } from "./replan";
export { plannedBlocks } from "./rollover";
export { leastRoomMs, partMs, Room } from "./room";
export { scoreParts } from "./score";
export {
  longestMs,
  overlaps,
  padded,
  roundUpToStep,
  spanOf,
  totalMs,
  without,
  type Span,
} from "./spans";
export { finished, intoHistory, isOpen } from "./transitions";
