import { emptyDevice, type LocalState } from "@hourfern/core/device";
import { everyRecord, type Records } from "@hourfern/core/records";

import { createDeviceStore } from "@/state/storage/device-store";
import { listTouchedKeys, selectEntries } from "@/state/storage/entries";

import { createMemoryStorage } from "../doubles/storage";

/** What the storage of a device with these records holds. */
export async function storedValuesOf(
  records: Records,
  local: Partial<LocalState> = {},
): Promise<Map<string, string>> {
  const empty = emptyDevice(records.settings.timeZone);
  const data = { ...empty, records, local: { ...empty.local, ...local } };
  const keys = listTouchedKeys({ changes: everyRecord(records), local });
  const storage = createMemoryStorage();
  const store = createDeviceStore(storage);
  await store.load();
  await store.save(selectEntries(data, keys));
  return storage.values;
}
