import { keyOf, withChanges, type Change, type Edit, type RecordKey } from "../records";

/** Runs each edit on the result of the one before, as one edit. */
export function inTurn(edits: readonly Edit[]): Edit {
  return (records, context) => {
    const changes = new Map<RecordKey, Change>();
    for (const edit of edits) {
      for (const change of edit(withChanges(records, [...changes.values()]), context)) {
        changes.set(keyOf(change), change);
      }
    }
    return [...changes.values()];
  };
}
