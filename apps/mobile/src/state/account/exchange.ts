import { CALLS, readChange } from "@hourfern/core/contracts";
import { keyOf, type Change } from "@hourfern/core/records";
import {
  isUneventful,
  isVoid,
  nextBatch,
  pullPatch,
  pushPatch,
  replanCauseOf,
  sendingPatch,
  type Pull,
  type Push,
} from "@hourfern/core/sync";

import type { ClockService } from "@/services/clock";

import type { Engine } from "../engine";
import { AccountError } from "./account-error";
import type { Api } from "./api";
import type { Connection } from "./session";

/** Skipping a record would lose it for good, since the bookmark moves past it. */
function readChanges(wire: readonly unknown[]): Change[] {
  try {
    return wire.map(readChange);
  } catch {
    const message =
      "Your account holds data that this version can’t read. Update Hourfern to sync.";
    throw new AccountError({ code: "unreadable", message });
  }
}

/**
 * Fetches every page since the bookmark. The `winners` of the push before join it, since alone they
 * may be half of another device's change.
 */
export async function pullAll(
  { api, userId }: Pick<Connection, "api" | "userId">,
  since: string | null,
  clock: ClockService,
  winners: readonly Change[] = [],
): Promise<Pull> {
  const latest = new Map(winners.map((change) => [keyOf(change), change]));
  for (let from = since; ;) {
    const askedAt = clock.now();
    const page = await api(CALLS.pull, from === null ? {} : { query: { since: from } });
    const reading = { askedAt, serverTime: Date.parse(page.serverTime), answeredAt: clock.now() };
    for (const change of readChanges(page.changes)) latest.set(keyOf(change), change);
    from = page.pulledAt;
    if (!page.hasMore)
      return { userId, since, changes: [...latest.values()], pulledAt: from, clock: reading };
  }
}

/** A proxy may take less than the server does, so a batch that is too large is halved. */
async function send(
  api: Api,
  ops: Change[],
): Promise<Pick<Push, "ops" | "refused"> & { winners: Change[] }> {
  try {
    const { refused, winners } = await api(CALLS.push, { body: { ops } });
    return { ops, refused, winners: readChanges(winners) };
  } catch (error) {
    if (!(error instanceof AccountError) || error.code !== "too_large") throw error;
    if (ops.length > 1) return send(api, ops.slice(0, ops.length / 2));
    return { ops, refused: [{ index: 0, reason: error.message }], winners: [] };
  }
}

/** Pulls, and then pushes and pulls in turn until nothing waits. */
export async function exchange(
  engine: Engine,
  connection: Connection,
  clock: ClockService,
): Promise<void> {
  const { userId, api } = connection;
  const current = engine.store.getState;

  for (let winners: Change[] = []; ;) {
    const pull = await pullAll(connection, current().local.sync.lastPulledAt, clock, winners);
    if (!isUneventful(current(), pull)) {
      engine.transact(
        (data, moment) => pullPatch(data, pull, moment),
        replanCauseOf(current(), pull),
      );
    }

    const call = { userId, since: current().local.sync.lastPulledAt };
    const ops = nextBatch(current());
    if (ops.length === 0 || isVoid(current(), call)) return;
    engine.transact((data) => sendingPatch(data, ops), null);
    // With a full disk the server is the only safe place for these changes, so they go out anyway.
    await engine.saved().catch(() => undefined);

    const push = { ...call, ...(await send(api, ops)) };
    engine.transact((data) => pushPatch(data, push), null);
    winners = push.winners;
  }
}
