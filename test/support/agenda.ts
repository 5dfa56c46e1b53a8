import type { PlanView } from "@hourfern/core/agenda";
import { tryEdit } from "@hourfern/core/planner";
import type { Change, Edit, Records } from "@hourfern/core/records";

import { BERLIN, instant, momentAt, MONDAY_10, newId } from "./builders";
import { plannedAt } from "./plan-view";

/** The plan as the screens get it at a wall time in Berlin, after `edit` if one is given. */
export function viewAt(records: Records, wall = MONDAY_10, edit?: Edit): PlanView {
  const view = plannedAt(wall, records);
  return edit ? { ...view, ...tryEdit(view.records, edit, momentAt(wall)) } : view;
}

export function mondayAppointment(title: string, start: string, end: string): Change {
  const stamp = { id: newId(), userId: null, updatedAt: instant(MONDAY_10), deleted: false };
  return {
    kind: "appointment",
    record: { ...stamp, title, date: "2027-01-11", start, end, timeZone: BERLIN, repeat: null },
  };
}
