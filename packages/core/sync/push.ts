import { MAX_PUSH_OPS } from "../contracts";
import type { DeviceData, DevicePatch } from "../device";
import { keyOf, lookUp, type Change, type Kind } from "../records";
import { shareable } from "./content";
import { Draft } from "./draft";
import { acknowledge } from "./lost-replies";
import { isSameVersion } from "./merge";
import { isVoid } from "./pull";

/** Far below what the server takes, so that a batch gets through a slow link within the timeout. */
const MAX_BATCH_CHARS = 400_000;

/**
 * Between two batches, other devices must not see a plan ahead of what it was made from, nor a
 * reopened task whose blocks still count as done.
 */
const SENDING_ORDER: Record<Kind, number> = {
  settings: 0,
  timeWindow: 0,
  blockedDate: 0,
  deviceEndpoint: 0,
  appointment: 1,
  calendar: 1,
  busyMonth: 2,
  planBlock: 3,
  task: 4,
  series: 5,
  plan: 6,
};

export interface Push {
  userId: string;
  /** The bookmark of the pull that came before it. */
  since: string | null;
  ops: readonly Change[];
  refused: readonly { index: number; reason: string }[];
}

export function hasUnsent({ outbox }: Pick<DeviceData, "outbox">): boolean {
  return [...outbox.values()].some(({ refusal }) => refusal === undefined);
}

/** The records for the next push, as they are now. It holds at least one, however large. */
export function nextBatch({ outbox, records }: DeviceData): Change[] {
  const waiting = [...outbox]
    .flatMap(([key, { refusal }]) => (refusal === undefined && lookUp(records, key)) || [])
    .sort((one, other) => SENDING_ORDER[one.kind] - SENDING_ORDER[other.kind])
    .slice(0, MAX_PUSH_OPS)
    .map(shareable);
  let size = 0;
  return waiting.filter((change, index) => {
    size += JSON.stringify(change).length;
    return index === 0 || size <= MAX_BATCH_CHARS;
  });
}

/** Remembers what is about to go out, in case no answer comes. */
export function sendingPatch(data: DeviceData, ops: readonly Change[]): DevicePatch {
  const draft = new Draft(data);
  for (const sent of ops) {
    const unsent = draft.unsent(keyOf(sent));
    if (unsent) draft.queue(keyOf(sent), { ...unsent, sent });
  }
  return draft.toPatch();
}

function refuse(draft: Draft, sent: Change, refusal: string): void {
  const key = keyOf(sent);
  const unsent = draft.unsent(key);
  if (!unsent) return;
  const { base, automatic } = unsent;
  const editedSince = !isSameVersion(draft.current(key), sent);
  draft.queue(key, editedSince ? { base, automatic } : { base, automatic, refusal });
}

export function pushPatch(data: DeviceData, push: Push): DevicePatch {
  if (isVoid(data, push)) return {};
  const draft = new Draft(data);
  const reasons = new Map(push.refused.map(({ index, reason }) => [index, reason]));
  for (const [index, sent] of push.ops.entries()) {
    const reason = reasons.get(index);
    if (reason === undefined) acknowledge(draft, keyOf(sent), sent);
    else refuse(draft, sent, reason);
  }
  return draft.toPatch();
}

/** Puts the refused records back in line. */
export function retryPatch(data: DeviceData): DevicePatch {
  const draft = new Draft(data);
  for (const [key, { base, automatic, refusal }] of data.outbox) {
    if (refusal !== undefined) draft.queue(key, { base, automatic });
  }
  return draft.toPatch();
}
