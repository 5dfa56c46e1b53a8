import AsyncStorage from "@react-native-async-storage/async-storage";
import { aTask, recordsOf } from "@test/support/builders";
import { openDevice } from "@test/support/device";
import { storedValuesOf } from "@test/support/stored-values";
import { Platform } from "react-native";

import { createStorage } from "./storage";

const multiSet = jest
  .mocked(AsyncStorage.multiSet)
  .getMockImplementation() as typeof AsyncStorage.multiSet;

beforeEach(() => AsyncStorage.clear());

test("killed in mid-write, the app finds the save whole or not at all", async () => {
  const pagesOf = (text: string) => new Map(["head", "task#0", "plan#0"].map((key) => [key, text]));
  await createStorage().write(pagesOf("old"), { key: "head", value: undefined });
  jest.mocked(AsyncStorage.multiSet).mockImplementation(async (batch) => {
    if (batch.length === 1) return multiSet(batch);
    // Android's batch is a transaction, and iOS gets as far as it gets.
    if (Platform.OS === "ios") await multiSet(batch.slice(0, 2));
    throw new Error("Killed");
  });
  const write = createStorage().write(pagesOf("new"), { key: "head", value: "old" });
  await expect(write).rejects.toThrow("Killed");
  jest.mocked(AsyncStorage.multiSet).mockImplementation(multiSet);

  expect(await createStorage().read()).toEqual(pagesOf(Platform.OS === "ios" ? "new" : "old"));
});

test("10,000 tasks with the longest notes open, and no value nears Android's 2 MB", async () => {
  const tasks = Array.from({ length: 10_000 }, () => aTask({ notes: "語".repeat(2000) }));
  const storage = createStorage();
  await storage.write(await storedValuesOf(recordsOf({ tasks })), {
    key: "head",
    value: undefined,
  });

  expect((await openDevice({ services: { storage } })).state().records.task.size).toBe(10_000);
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...values.map(([, value]) => Buffer.byteLength(value ?? "")))).toBeLessThan(
    500_000,
  );
});
