import fc from "fast-check";

const TAPE_LENGTH = 2000;

export interface Dice {
  /** A whole number from 0 up to, and without, `bound`. */
  below: (bound: number) => number;
  oneIn: (count: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
  weighted: <Item>(choices: readonly (readonly [weight: number, item: Item])[]) => Item;
}

/** There was nothing to pick from, so the move is passed. */
export class NothingToPick extends Error {}

export function createDice(seed: number): Dice {
  const tape = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: TAPE_LENGTH });
  let rolled = 0;
  const below = (bound: number): number => (tape[rolled++ % TAPE_LENGTH] ?? 0) % bound;

  function pick<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new NothingToPick();
    return items[below(items.length)] as Item;
  }

  return {
    below,
    pick,
    oneIn: (count) => below(count) === 0,
    weighted: (choices) =>
      pick(choices.flatMap(([weight, item]) => Array.from({ length: weight }, () => item))),
  };
}
