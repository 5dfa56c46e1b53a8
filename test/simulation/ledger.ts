import { fromCursor } from "@hourfern/api/sync/change-time";
import { keyOf, lookUp, type Change, type RecordKey } from "@hourfern/core/records";
import { changedFields, shareable } from "@hourfern/core/sync";

import type { BackendAnswer } from "@/services/backend";
import type { EngineState } from "@/state/engine";

import type { InProcessServer } from "../server/in-process";
import type { Client } from "../sync/client";
import { haveSame, type Write } from "./writes";

function pulledUpTo({ local }: EngineState): number {
  return local.sync.lastPulledAt === null ? 0 : fromCursor(local.sync.lastPulledAt);
}

/** Everything that users did in a history, kept apart from the code under test. */
export class Ledger {
  readonly story: string[] = [];
  /** With a clock that jumped, stamps no longer tell which of two edits came later. */
  clocksHeld = true;
  readonly writes = new Map<RecordKey, Write[]>();
  /** The records on which two pushes crossed, so that the later one stands whole. */
  readonly crossed = new Set<RecordKey>();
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
      const shown = [...(previous ? fields : ["title", "state"]), "updatedAt"];
      this.note(`    ${key} ${JSON.stringify(change.record, shown)}`);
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
}
