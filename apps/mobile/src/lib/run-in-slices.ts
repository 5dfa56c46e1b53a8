import type { Steps } from "@hourfern/core/steps";

const SLICE_MS = 24;

/** Runs long work in short slices, between which the screen draws and answers. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  onProgress: (share: number) => void,
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const sliceEnd = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < sliceEnd) step = steps.next();
    if (step.done) return step.value;
    onProgress(step.value);
  }
}
