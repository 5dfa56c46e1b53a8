import { emptyDevice, type DeviceData, type DevicePatch } from "@hourfern/core/device";
import { everyRecord, keyOf } from "@hourfern/core/records";

/** Takes a device back to its first launch. Records are dropped, so no deletion is ever sent. */
export function clearPatch(data: DeviceData, timeZone: string): DevicePatch {
  const { records, local } = emptyDevice(timeZone);
  return {
    dropped: everyRecord(data.records).map(keyOf),
    changes: everyRecord(records),
    outbox: new Map([...data.outbox.keys()].map((key) => [key, null])),
    local,
  };
}
