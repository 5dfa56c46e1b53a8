import { mapInSteps, type Steps } from "../steps";
import type { CaptureContext } from "./context";
import { parseLine } from "./parse-line";

const SAMPLES = [
  "Rest 1h !low #work every day",
  "Rest tomorrow",
  "Rest by Fri 3pm",
  "Rest 1h from 1 May to 15.6. 14:00",
];

/** Engines compile a pattern when it is first used. This gets that done before a keystroke waits. */
export function warmUp(context: CaptureContext): Steps<unknown> {
  return mapInSteps(SAMPLES, (line) => parseLine(line, context));
}
