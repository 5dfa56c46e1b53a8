import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";

import { fromCursor } from "@hourfern/api/sync/change-time";
import { keyOf, lookUp, type Change, type RecordKey, type Records } from "@hourfern/core/records";
import { changedFields, isDeletion, shareable } from "@hourfern/core/sync";

import type { BackendAnswer } from "@/services/backend";
import type { EngineState } from "@/state/engine";

import type { InProcessServer } from "../server/in-process";
import type { Client } from "../sync/client";

/** One user's edit of one record. */
interface Write {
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

const valueIn = ({ record }: Change, field: string): unknown => Reflect.get(record, field);

function haveSame(field: string, one: Change | undefined, other: Change): boolean {
  return (
    one !== undefined && isDeepStrictEqual(valueIn(shareable(one), field), valueIn(other, field))
  );
}

function unreplaced(writes: Write[]): Write[] {
  return writes.filter((write) => !writes.some(({ seen }) => seen.includes(write)));
}

function pulledUpTo({ local }: EngineState): number {
  return local.sync.lastPulledAt === null ? 0 : fromCursor(local.sync.lastPulledAt);
}

/** Everything that users did in a history, kept apart from the code under test. */
export class Ledger {
  readonly story: string[] = [];
  /** With a clock that jumped, stamps no longer tell which of two edits came later. */
  clocksHeld = true;
  private readonly writes = new Map<RecordKey, Write[]>();
  private readonly crossed = new Set<RecordKey>();
  private readonly server: InProcessServer;

  constructor(server: InProcessServer) {
    this.server = server;
  }

  note(line: string): void {
    this.story.push(line);
  }

  record(device: string, before: EngineState, changes: readonly Change[]): void {
    for (const change of changes.map(shareable)) {
      const key = keyOf(change);
      if (change.kind === "plan") continue;
      const previous = lookUp(before.records, key);
      const earlier = this.writes.get(key) ?? [];
      const fields = previous ? changedFields(previous, change) : [];
      const seen = earlier.filter(
        (write) => write.device === device || write.arrivedAt <= pulledUpTo(before),
      );
      this.writes.set(key, [
        ...earlier,
        { device, change, previous, fields, seen, arrivedAt: Infinity },
      ]);
      this.note(
        `    ${key} ${JSON.stringify(change.record, previous ? [...fields, "updatedAt"] : ["title", "state", "updatedAt"])}`,
      );
    }
  }

  /** Wraps a push's delivery, to learn which writes it carries and whether it crosses another. */
  watchPush(
    device: string,
    client: Client,
    ops: Change[],
    deliver: () => Promise<BackendAnswer>,
  ): typeof deliver {
    const since = pulledUpTo(client.state());
    const keys = ops.map(keyOf);
    const carried = new Map(keys.map((key) => [key, this.writes.get(key) ?? []]));
    for (const op of ops) {
      const base = client.state().outbox.get(keyOf(op))?.base;
      for (const write of carried.get(keyOf(op)) ?? []) {
        if (!base || write.device !== device || write.arrivedAt > since) continue;
        write.rewritten ||= changedFields(base, op).some(
          (field) => write.fields.includes(field) && haveSame(field, op, write.change),
        );
      }
    }
    const userId = client.state().local.sync.ownerId ?? "";
    const read = () => this.server.services.store.records.read(userId, keys);
    return async () => {
      for (const { key, changedAt } of await read()) if (changedAt > since) this.crossed.add(key);
      const answer = await deliver();
      for (const { key, changedAt } of await read()) {
        for (const write of carried.get(key) ?? []) {
          if (write.device === device) write.arrivedAt = Math.min(write.arrivedAt, changedAt);
        }
      }
      return answer;
    };
  }

  /** Throws unless each edit stands, or gave way as the merge rule allows. */
  check(stored: Records): void {
    for (const [key, writes] of this.writes) {
      const final = lookUp(stored, key);
      assert(final, `${key} never reached the server`);
      const wasDeleted = writes.some(({ change }) => isDeletion(change));
      // Sync itself trims windows that overlap, and deletes misses that were none.
      const isAdjusted = final.kind === "timeWindow" || valueIn(final, "state") === "missed";
      const wasUndone = writes.some(({ previous }) => previous && isDeletion(previous));
      if (wasDeleted ? !wasUndone : !isAdjusted)
        assert.equal(isDeletion(final), wasDeleted, `${key} has the wrong deleted flag`);
      if (isDeletion(final) || final.kind === "timeWindow") continue;

      if (final.kind === "planBlock") {
        const wasDone = unreplaced(writes).some(
          ({ change }) => valueIn(change, "state") === "done",
        );
        assert(!wasDone || final.record.state === "done", `${key} lost its tick`);
      } else if (!this.crossed.has(key)) {
        for (const field of new Set(writes.flatMap(({ fields }) => fields)))
          this.checkField(stored, final, field);
      }
    }
  }

  private checkField(stored: Records, final: Change, field: string): void {
    const writes = this.writes.get(keyOf(final)) ?? [];
    // A record that a restore makes on two devices has no common base, and so merges whole.
    const rivals = writes.filter(({ fields, previous }) => fields.includes(field) || !previous);
    const last = rivals.at(-1) as Write;
    // The last write may lose only to a record that was edited later, or if it just took a change back.
    const mayLose =
      !this.clocksHeld ||
      writes.slice(writes.indexOf(last) + 1).some(({ seen }) => !seen.includes(last)) ||
      rivals.some(({ previous }) => haveSame(field, previous, last.change));
    const standing = [
      ...(mayLose ? unreplaced(rivals) : [last]),
      ...rivals.filter(({ rewritten }) => rewritten),
    ];
    const isAllowed = standing.some(({ change }) => haveSame(field, change, final));
    assert(
      isAllowed || this.wasUsedUp(stored, final, field),
      `${keyOf(final)} lost an edit of ${field}: ${JSON.stringify(final.record)}`,
    );
  }

  /** Parts that were ticked on different devices finish a task without any user doing so. */
  private wasUsedUp(stored: Records, { kind, record }: Change, field: string): boolean {
    if (kind !== "task" || record.status !== "done" || !["status", "completedAt"].includes(field))
      return false;
    const keys: RecordKey[] = [...stored.planBlock.values()]
      .filter(({ taskId }) => taskId === record.id)
      .map(({ id }) => `planBlock:${id}` as const);
    const writes = [...keys, `task:${record.id}` as const].flatMap(
      (key) => this.writes.get(key) ?? [],
    );
    const byUser = writes.some(
      ({ change, fields }) =>
        fields.includes("status") && valueIn(change, "completedAt") === record.completedAt,
    );
    return !byUser && new Set(writes.map(({ device }) => device)).size > 1;
  }
}
