import { dequal } from "dequal";

import { relink } from "../backup";
import { revisedPlan } from "../planner";
import { keyOf, lookUp, type Change, type Edit, type Records } from "../records";

type Fields = Record<string, unknown>;

function fieldsBefore(before: Fields, written: Fields): Fields {
  return Object.fromEntries(
    Object.entries(before).filter(([field, value]) => !dequal(value, written[field])),
  );
}

/**
 * Takes `changes` back as a new edit, so that it reaches devices that already have them. Only the
 * fields that they changed go back, and the earlier plan returns with the blocks that it held.
 */
export function undoEdit(before: Records, changes: readonly Change[]): Edit {
  const deleted = new Set(
    changes.filter(({ record }) => "deleted" in record && record.deleted).map(keyOf),
  );
  return (records, context) => {
    const reverted = changes.flatMap((change) => {
      const current = lookUp(records, keyOf(change))?.record;
      if (!current || change.kind === "plan") return [];
      const previous = lookUp(before, keyOf(change))?.record;
      const fields = previous ? fieldsBefore(previous, change.record) : { deleted: true };
      const record = { ...current, ...fields };
      return relink({ kind: change.kind, record } as Change, (key) => deleted.has(key));
    });
    if (records.plan === before.plan) return reverted;
    const plan = revisedPlan(records.plan, before.plan.blocks, context);
    return [...reverted, { kind: "plan", record: plan }];
  };
}
