export type SwipeDirection = "right" | "left";

/** The axis on which a finger first moves this far decides between swiping and scrolling. */
export const ACTIVATION_DISTANCE = 12;

const COMMIT_DISTANCE = 80;
/** A flick counts as far as it would travel in this time. */
const FLICK_SECONDS = 0.05;

export function getSwipeDirection(translationX: number): SwipeDirection {
  "worklet";
  return translationX > 0 ? "right" : "left";
}

/** Whether a release runs the action. `velocityX` is in points per second. */
export function isSwipeCommitted(translationX: number, velocityX: number): boolean {
  "worklet";
  return (translationX + velocityX * FLICK_SECONDS) * Math.sign(translationX) >= COMMIT_DISTANCE;
}
