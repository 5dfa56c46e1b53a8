import { createMemoryStorage } from "@test/doubles/storage";
import fc from "fast-check";

import { createDeviceStore, NewerDataError } from "./device-store";
import type { Entries } from "./entries";
import type { Migration } from "./migrations";

const createEntries = (group: string, value: number): Entries =>
  new Map([[group, new Map([["a", value]])]]);
const renameAndDouble: Migration = (entries) =>
  createEntries("new", Number(entries.get("old")?.get("a")) * 2);

async function storageOfVersionOne() {
  const storage = createMemoryStorage();
  const store = createDeviceStore(storage, []);
  await store.load();
  await store.save(createEntries("old", 1));
  return storage;
}

test("a migration runs once, after which the older version keeps off", async () => {
  const storage = await storageOfVersionOne();
  const migrated = createEntries("new", 2);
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
  expect(await store.load()).toEqual(createEntries("new", 2));
});

test.each(["task", "unsent-task", "busyMonth"])(
  "any sequence of inserts, updates and removals in %s is read back as saved",
  async (group) => {
    const changeArbitrary = fc.record({
      id: fc.nat(99).map(String),
      title: fc.option(fc.string()),
    });
    const batchesArbitrary = fc.array(fc.array(changeArbitrary, { maxLength: 80, size: "max" }));
    await fc.assert(
      fc.asyncProperty(batchesArbitrary, async (batches) => {
        const storage = createMemoryStorage();
        const [writer, otherTab] = [createDeviceStore(storage), createDeviceStore(storage)];
        const expected = new Map<string, unknown>();
        await writer.load();
        for (const batch of batches) {
          const changes = new Map(
            batch.map((record) => [record.id, record.title === null ? undefined : record]),
          );
          for (const [id, record] of changes) {
            if (record) expected.set(id, record);
            else expected.delete(id);
          }
          await writer.save(new Map([[group, changes]]));
          for (const reader of [otherTab, createDeviceStore(storage)]) {
            expect((await reader.load())?.get(group) ?? new Map()).toEqual(expected);
          }
        }
      }),
    );
  },
);
