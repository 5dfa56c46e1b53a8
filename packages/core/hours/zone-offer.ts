import { Temporal } from "temporal-polyfill";

import type { Settings } from "../records";
import { isTimeZone } from "../time";

/** Also true for two names of one zone, such as Asia/Calcutta and Asia/Kolkata. */
function isSameZone(one: string, other: string): boolean {
  const instant = Temporal.Instant.fromEpochMilliseconds(0);
  return instant.toZonedDateTimeISO(one).equals(instant.toZonedDateTimeISO(other));
}

/** The device's zone, if a switch to it is due to be offered. */
export function zoneToOffer(
  { onboarded, timeZone }: Settings,
  deviceZone: string,
  lastOffered: string | null,
): string | null {
  if (!onboarded || deviceZone === timeZone || deviceZone === lastOffered) return null;
  return isTimeZone(deviceZone) && !isSameZone(deviceZone, timeZone) ? deviceZone : null;
}
