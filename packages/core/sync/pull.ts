import type { DeviceData, DevicePatch, ReplanCause, SyncMeta } from "../device";
import { keyOf, lookUp, type Change, type Moment } from "../records";
import { MINUTE_MS } from "../time";
import { correctStamps, offsetFrom, type ClockReading } from "./clock";
import { Draft } from "./draft";
import { settleUnanswered } from "./lost-replies";
import { compareVersions, isSameVersion } from "./merge";
import { settleOverlaps } from "./overlaps";
import { rebase } from "./rebase";
import { keepRestored } from "./restored";
import {
  dropOwnStaleMisses,
  missedBlockIn,
  recordUnseenMisses,
  retractStaleMisses,
} from "./stale-blocks";

const SYNC_TIME_KEPT_TO_MS = 5 * MINUTE_MS;

/** All pages of one pull. They are taken in together, so half a change is never planned. */
export interface Pull {
  userId: string;
  since: string | null;
  /** The latest version of each record that changed. */
  changes: Change[];
  pulledAt: string;
  clock: ClockReading;
}

/** Merges the server's version of a record with whatever this device has not sent of it. */
function takeIn(draft: Draft, theirs: Change): void {
  const key = keyOf(theirs);
  const mine = draft.current(key);
  const unsent = draft.unsent(key);
  if (isSameVersion(mine, theirs)) return draft.unqueue(key);
  if (isSameVersion(unsent?.base, theirs)) return;

  const merged = mine && unsent && !unsent.automatic ? rebase(unsent.base, mine, theirs) : theirs;
  if (merged !== mine) draft.write(merged);
  if (merged === theirs) draft.unqueue(key);
  else draft.queue(key, { base: theirs, automatic: false });
}

/** An edit can lose to the very version that it started from, as the Undo of a sent deletion does. */
function dropHopeless(draft: Draft): void {
  for (const key of draft.before.outbox.keys()) {
    const [base, mine] = [draft.unsent(key)?.base, draft.current(key)];
    if (base && mine && compareVersions(base, mine) > 0) {
      draft.write(base);
      draft.unqueue(key);
    }
  }
}

/** Merges a pull into the draft, and gives the bookkeeping that goes with it. */
export function mergePull(draft: Draft, pull: Pull, moment: Moment): Partial<SyncMeta> {
  const { local, outbox } = draft.before;
  const clockOffsetMs = offsetFrom(local.sync.clockOffsetMs, pull.clock);
  const pulled = new Map(pull.changes.map((change) => [keyOf(change), change]));

  settleUnanswered(draft, pulled);
  correctStamps(
    draft,
    [...outbox.keys()].filter((key) => draft.unsent(key)),
    pull.clock,
  );
  for (const change of pulled.values()) takeIn(draft, change);
  dropHopeless(draft);
  dropOwnStaleMisses(draft, pulled);
  retractStaleMisses(draft, pulled);
  recordUnseenMisses(draft, pulled, { ...moment, clockOffsetMs });
  keepRestored(draft);
  settleOverlaps(draft, pull.changes);
  return {
    lastPulledAt: pull.pulledAt,
    lastSyncedAt: pull.clock.answeredAt,
    clockOffsetMs,
    restoredFrom: null,
  };
}

/** An answer is void if the user has signed out meanwhile, or another tab has pulled further. */
export function isVoid({ local }: DeviceData, call: Pick<Pull, "userId" | "since">): boolean {
  const { signedIn, ownerId, lastPulledAt } = local.sync;
  return !signedIn || ownerId !== call.userId || lastPulledAt !== call.since;
}

/** Nothing came of this pull that is worth a write to the device's storage. */
export function isUneventful({ local: { sync }, outbox }: DeviceData, pull: Pull): boolean {
  return (
    pull.changes.length === 0 &&
    outbox.size === 0 &&
    sync.restoredFrom === null &&
    offsetFrom(sync.clockOffsetMs, pull.clock) === sync.clockOffsetMs &&
    pull.clock.answeredAt - (sync.lastSyncedAt ?? 0) < SYNC_TIME_KEPT_TO_MS
  );
}

export function pullPatch(data: DeviceData, pull: Pull, moment: Moment): DevicePatch {
  if (isVoid(data, pull)) return {};
  const draft = new Draft(data);
  return draft.toPatch(mergePull(draft, pull, moment));
}

/**
 * How to replan after a pull, or null if it only echoes what the device has. The new plan is uploaded
 * only where no other device can have made it: edits came without a plan, or met unsent ones here.
 */
export function replanCauseOf(data: DeviceData, { changes }: Pull): ReplanCause | null {
  const news = changes.filter(
    (change) => !isSameVersion(lookUp(data.records, keyOf(change)), change),
  );
  if (news.length === 0) return null;
  const bringsPlan = news.some(({ kind }) => kind === "plan");
  const bringsEdits = news.some((change) => change.kind !== "plan" && !missedBlockIn(change));
  const meetsUnsent = [...data.outbox].some(
    ([key, { automatic, refusal }]) => refusal === undefined && (key === "plan" || !automatic),
  );
  return meetsUnsent || (bringsEdits && !bringsPlan) ? "merge" : "sync";
}
