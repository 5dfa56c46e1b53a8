import { keyOf, withChanges, type Change, type RecordKey, type Records } from "../records";

function except(changes: readonly Change[], keys: readonly RecordKey[]): Change[] {
  return changes.filter((change) => !keys.includes(keyOf(change)));
}

/** What a replan has written so far. Its lists give `records` again when they are saved. */
export class Writes {
  changes: Change[] = [];
  derived: Change[] = [];
  dropped: RecordKey[] = [];

  constructor(public records: Records) {}

  change(changes: readonly Change[]): void {
    const keys = changes.map(keyOf);
    // Derived records are saved last, so an earlier one would overwrite its change.
    this.derived = except(this.derived, keys);
    this.changes = except(this.changes, keys).concat(changes);
    this.records = withChanges(this.records, changes);
  }

  derive({ derived, dropped }: Pick<Writes, "derived" | "dropped">): void {
    this.derived = except(this.derived, dropped).concat(derived);
    this.dropped = this.dropped.concat(dropped);
    this.records = withChanges(this.records, derived, dropped);
  }
}
