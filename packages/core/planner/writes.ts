import { keyOf, withChanges, type Change, type RecordKey, type Records } from "../records";

/** What a replan has written so far. Its lists give `records` again when they are saved. */
export class Writes {
  changes: Change[] = [];
  derived: Change[] = [];
  dropped: RecordKey[] = [];

  constructor(public records: Records) {}

  change(changes: readonly Change[]): void {
    this.forgetDerived(changes.map(keyOf));
    this.changes = this.changes.concat(changes);
    this.records = withChanges(this.records, changes);
  }

  derive({ derived, dropped }: Pick<Writes, "derived" | "dropped">): void {
    this.forgetDerived(dropped);
    this.derived = this.derived.concat(derived);
    this.dropped = this.dropped.concat(dropped);
    this.records = withChanges(this.records, derived, dropped);
  }

  /** Derived records are saved last, so an earlier one would overwrite what replaces it. */
  private forgetDerived(keys: readonly RecordKey[]): void {
    this.derived = this.derived.filter((change) => !keys.includes(keyOf(change)));
  }
}
