import type { PlanView } from "@hourfern/core/agenda";
import { replan } from "@hourfern/core/planner";
import type { Records } from "@hourfern/core/records";
import type { TimeFormat } from "@hourfern/core/reminders";

import { createFormat } from "@/lib/format";

import { at, BERLIN, momentAt } from "./builders";

export const BERLIN_TIMES: TimeFormat = createFormat({
  locale: "en-GB",
  zone: BERLIN,
  today: "2027-01-11",
});

/** The records after a replan at a wall time in Berlin. */
export function plannedAt(wall: string, records: Records): PlanView {
  return { ...replan(records, momentAt(wall)), now: at(wall) };
}
