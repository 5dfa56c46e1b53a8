import type { Change } from "../records";

/** Each device works these out for itself, so two copies of one version may differ in them. */
const LOCAL_FIELDS = new Set(["userId", "atRisk", "rescheduleCount"]);

function inFixedOrder(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(inFixedOrder);
  if (typeof value !== "object" || value === null) return value;
  return Object.entries(value)
    .filter(([field]) => !LOCAL_FIELDS.has(field))
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([field, inner]) => [field, inFixedOrder(inner)]);
}

/** The same text for every copy of one version of a record. */
export function fingerprint({ record }: Change): string {
  return JSON.stringify(inFixedOrder(record));
}
