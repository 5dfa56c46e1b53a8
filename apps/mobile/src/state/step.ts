import {
  applyPatch,
  replanPatch,
  type DeviceData,
  type DevicePatch,
  type ReplanCause,
} from "@hourfern/core/device";
import { replan, type Outlook } from "@hourfern/core/planner";
import type { EditContext, Moment } from "@hourfern/core/records";

export type PatchMaker = (data: DeviceData, context: EditContext) => DevicePatch;

export interface Stepped {
  data: DeviceData;
  /** The step's own patch, then the replan's if there was one. */
  patches: [DevicePatch, ...DevicePatch[]];
  outlook?: Outlook;
}

/** A change and the replan after it. */
export type Step = (data: DeviceData, moment: Moment) => Stepped;

/** A step that runs again draws the same ids, so that a task keeps the id its screen knows. */
export function createStep(make: PatchMaker, cause: ReplanCause | null, newId: () => string): Step {
  const ids: string[] = [];
  return (data, moment) => {
    let drawn = 0;
    const patch = make(data, { ...moment, newId: () => (ids[drawn++] ??= newId()) });
    const changed = applyPatch(data, patch);
    if (cause === null) return { data: changed, patches: [patch] };

    const { clockOffsetMs } = changed.local.sync;
    const result = replan(changed.records, { ...moment, clockOffsetMs });
    const replanned = replanPatch(changed, result, cause);
    return {
      // `result.records` already contains the changes, which saves a copy of the task map.
      data: { ...applyPatch(changed, { outbox: replanned.outbox }), records: result.records },
      patches: [patch, replanned],
      outlook: result.outlook,
    };
  };
}
