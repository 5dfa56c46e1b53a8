import { asEntered, type Change } from "../records";

/** A record as it travels: without what each device works out for itself. */
export function shareable(change: Change): Change {
  return change.kind === "task" ? { kind: "task", record: asEntered(change.record) } : change;
}

export function withFields(change: Change, fields: object): Change {
  return { kind: change.kind, record: { ...change.record, ...fields } } as Change;
}

export function isDeletion({ record }: Change): boolean {
  return "deleted" in record && record.deleted;
}

function inFixedOrder(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(inFixedOrder);
  if (typeof value !== "object" || value === null) return value;
  return Object.entries(value)
    .filter(([field]) => field !== "userId")
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([field, inner]) => [field, inFixedOrder(inner)]);
}

/** The same text for every copy of one version of a record. */
export function fingerprint(change: Change): string {
  return JSON.stringify(inFixedOrder(shareable(change).record));
}
