import { dequal } from "dequal";

import { editPatch, type DeviceData, type DevicePatch } from "../device";
import {
  asEntered,
  deletion,
  everyRecord,
  isGenerated,
  keyOf,
  live,
  lookUp,
  UNSTAMPED,
  type Change,
  type Moment,
  type RecordKey,
  type Records,
} from "../records";
import type { BackupContents } from "./backup";
import { relink } from "./relink";

export interface RestorePreview {
  /** Tasks that the device lacks, or that were deleted since. */
  added: number;
  /** Tasks that go back to how the export has them. */
  reverted: number;
}

function contentOf({ kind, record }: Change): object {
  return { ...(kind === "task" ? asEntered(record) : record), ...UNSTAMPED };
}

function isDoneBlock(change: Change | undefined): boolean {
  return change?.kind === "planBlock" && change.record.state === "done";
}

/** Whether the current version of `key` would win a merge against the saved one, whatever its stamp. */
function needsNewId(records: Records, saved: Records, key: RecordKey): boolean {
  const current = lookUp(records, key);
  if (current && "deleted" in current.record && current.record.deleted) return true;
  return isDoneBlock(current) && !isDoneBlock(lookUp(saved, key) ?? current);
}

/** What makes `records` hold all of the export. Whatever was added since stays, windows aside. */
function getRestoreChanges(records: Records, saved: Records): Change[] {
  // Where tasks have been planned since, the export's plan would only turn into false misses.
  const takesPlan = records.task.size === 0;
  const restored = everyRecord(saved)
    .filter(({ kind, record }) =>
      kind === "task" ? !isGenerated(record) : kind !== "plan" || takesPlan,
    )
    .map((change) => relink(change, (key) => needsNewId(records, saved, key)));
  const restoredKeys = new Set(restored.map(keyOf));

  const differing = restored.filter((change) => {
    const current = lookUp(records, keyOf(change));
    return !current || !dequal(contentOf(current), contentOf(change));
  });
  const otherWindows = live(records.timeWindow).filter(
    ({ id }) => !restoredKeys.has(`timeWindow:${id}`),
  );
  // Work ticked off since would finish a task that the export has open.
  const laterWork = live(records.planBlock).filter(
    ({ id, taskId, state }) =>
      state === "done" &&
      restoredKeys.has(`task:${taskId}`) &&
      !restoredKeys.has(`planBlock:${id}`),
  );
  return [
    ...differing,
    ...otherWindows.map((window) => deletion("timeWindow", window)),
    ...laterWork.map((block) => deletion("planBlock", block)),
  ];
}

export function previewRestore(records: Records, backup: BackupContents): RestorePreview {
  const ids = getRestoreChanges(records, backup.records).flatMap(({ kind, record }) =>
    (kind === "task" || kind === "series") && !record.deleted ? record.id : [],
  );
  const reverted = ids.filter((id) => records.task.has(id) || records.series.has(id)).length;
  return { added: ids.length - reverted, reverted };
}

export function restorePatch(
  data: DeviceData,
  backup: BackupContents,
  moment: Moment,
): DevicePatch {
  const restored = getRestoreChanges(data.records, backup.records);
  const savedStamps = new Map(restored.map((change) => [keyOf(change), change.record.updatedAt]));
  const patch = editPatch(data, restored, moment);
  // A record that replaces nothing keeps its stamp, which for a released block says when it was.
  const changes = patch.changes?.map((change) => {
    const key = keyOf(change);
    if (lookUp(data.records, key)) return change;
    return { ...change, record: { ...change.record, updatedAt: savedStamps.get(key) } } as Change;
  });
  return {
    ...patch,
    changes,
    local: { sync: { ...data.local.sync, restoredFrom: backup.exportedAt } },
  };
}
