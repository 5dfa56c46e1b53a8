import { isDeepStrictEqual } from "node:util";

import type { Change } from "@hourfern/core/records";
import { shareable } from "@hourfern/core/sync";

/** One user's edit of one record. */
export interface Write {
  device: string;
  change: Change;
  previous: Change | undefined;
  fields: string[];
  /** The earlier writes of the record that the device had made or pulled by then. */
  seen: Write[];
  /** The server's change time once a push had brought it there. */
  arrivedAt: number;
  /** It arrived, but the device could not tell, and wrote it again over a later version. */
  rewritten?: boolean;
}

export function valueIn({ record }: Change, field: string): unknown {
  return Reflect.get(record, field);
}

export function haveSame(field: string, one: Change | undefined, other: Change): boolean {
  return (
    one !== undefined && isDeepStrictEqual(valueIn(shareable(one), field), valueIn(other, field))
  );
}

/** The writes that no user knowingly wrote over. */
export function unreplaced(writes: Write[]): Write[] {
  return writes.filter((write) => !writes.some(({ seen }) => seen.includes(write)));
}
