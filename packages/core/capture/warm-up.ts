import { mapInSteps, type Steps } from "../steps";
import type { CaptureContext } from "./context";
import { runDateParsers } from "./dates";
import { parseLine } from "./parse-line";

const SAMPLES = [
  "Rest 1h !low #work every day",
  "Rest tomorrow",
  "Rest by Fri 3pm",
  "Rest 1h from 1 May to 15.6. 14:00",
];

/** Compiles the regular expressions in short steps, so that no keystroke has to wait for it. */
export function* warmUpParser(context: CaptureContext): Steps<void> {
  for (const line of SAMPLES) yield* runDateParsers(line, context);
  yield* mapInSteps(SAMPLES, (line) => parseLine(line, context));
}
