import { createMemoryStorage } from "@test/doubles/storage";

import { createDeviceStore, NewerDataError } from "./device-store";
import type { Migration } from "./migrations";

const renameAndDouble: Migration = (entries) =>
  new Map([...entries].map(([key, value]) => [key.replace("old", "new"), Number(value) * 2]));

async function storageOfVersionOne() {
  const storage = createMemoryStorage();
  const store = createDeviceStore(storage, []);
  await store.load();
  await store.save(new Map([["old:a", 1]]));
  return storage;
}

test("a migration runs once, after which the older version keeps off", async () => {
  const storage = await storageOfVersionOne();
  const migrated = new Map([["new:a", 2]]);
  expect(await createDeviceStore(storage, [renameAndDouble]).load()).toEqual(migrated);
  expect(await createDeviceStore(storage, [renameAndDouble]).load()).toEqual(migrated);
  await expect(createDeviceStore(storage, []).load()).rejects.toThrow(NewerDataError);
});

test("a migration that can't be saved leaves the old data for the next try", async () => {
  const storage = await storageOfVersionOne();
  const store = createDeviceStore(storage, [renameAndDouble]);
  storage.failing.writes = true;
  await expect(store.load()).rejects.toThrow("The disk is full");
  storage.failing.writes = false;
  expect(await store.load()).toEqual(new Map([["new:a", 2]]));
});
