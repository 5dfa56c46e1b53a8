/** Long work that pauses often, each time telling how far it has come, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, undefined>;

/** Runs the steps in one go, where no screen is waiting. */
export function finish<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Makes `steps` the part of a larger job that lies between the shares `from` and `to`. */
export function* stage<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield from + step.value * (to - from);
  return step.value;
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) yield results.push(convert(item)) / items.length;
  return results;
}
