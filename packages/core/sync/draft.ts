import type { DeviceData, DevicePatch, SyncMeta, Unsent } from "../device";
import { keyOf, lookUp, type Change, type RecordKey } from "../records";

/** A patch in the making. Reads see what has been written to it so far. */
export class Draft {
  readonly before: DeviceData;
  private readonly changes = new Map<RecordKey, Change>();
  private readonly dropped = new Set<RecordKey>();
  private readonly outbox = new Map<RecordKey, Unsent | null>();

  constructor(before: DeviceData) {
    this.before = before;
  }

  current(key: RecordKey): Change | undefined {
    const written = this.changes.get(key);
    return written ?? (this.dropped.has(key) ? undefined : lookUp(this.before.records, key));
  }

  unsent(key: RecordKey): Unsent | undefined {
    return (this.outbox.has(key) ? this.outbox : this.before.outbox).get(key) ?? undefined;
  }

  write(change: Change): void {
    this.changes.set(keyOf(change), change);
  }

  queue(key: RecordKey, unsent: Unsent): void {
    this.outbox.set(key, unsent);
  }

  unqueue(key: RecordKey): void {
    if (this.before.outbox.has(key)) this.outbox.set(key, null);
    else this.outbox.delete(key);
  }

  /** Writes a new version and sees to it that it is sent. */
  edit(change: Change, { automatic }: Pick<Unsent, "automatic">): void {
    const key = keyOf(change);
    this.queue(key, this.unsent(key) ?? { base: this.current(key) ?? null, automatic });
    this.write(change);
  }

  /** Takes a record off this device without telling any other. */
  forget(key: RecordKey): void {
    this.changes.delete(key);
    this.dropped.add(key);
    this.unqueue(key);
  }

  toPatch(meta?: Partial<SyncMeta>): DevicePatch {
    return {
      changes: [...this.changes.values()],
      dropped: [...this.dropped],
      outbox: this.outbox,
      ...(meta && { local: { sync: { ...this.before.local.sync, ...meta } } }),
    };
  }
}
