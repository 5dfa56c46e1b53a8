import type { Edit } from "@hourfern/core/records";

import type { Runtime } from "./runtime";

/** Runs an edit that sets the zone. Whoever has just chosen one is not offered the device's. */
export function chooseZone({ engine, services }: Runtime, edit: Edit): void {
  engine.edit(edit);
  engine.setLocal({ zoneOffered: services.clock.deviceZone() });
}
