import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { createQueue } from "@/lib/queue";
import type { StorageService } from "@/services/storage";

const PREFIX = "hourfern/";
const JOURNAL = "hourfern-journal";
/** A batch can only set keys, so a removed key is first set to this. */
const REMOVED = "";

type Batch = [key: string, value: string][];

// A headless run shares the open app's JavaScript runtime, so one queue orders them all.
const inTurn = createQueue();

async function apply(batch: Batch): Promise<void> {
  await AsyncStorage.multiSet(batch);
  const removed = batch.filter(([, value]) => value === REMOVED).map(([key]) => key);
  await AsyncStorage.multiRemove([...removed, JOURNAL]);
}

async function finishInterruptedWrite(): Promise<void> {
  const journal = await AsyncStorage.getItem(JOURNAL);
  if (journal) await apply(JSON.parse(journal) as Batch);
}

export function createStorage(): StorageService {
  return {
    read: (wanted) =>
      inTurn(async () => {
        await finishInterruptedWrite();
        const keys =
          wanted?.map((key) => PREFIX + key) ??
          (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
        const found = new Map<string, string>();
        if (keys.length === 0) return found;
        for (const [key, value] of await AsyncStorage.multiGet(keys)) {
          if (value) found.set(key.slice(PREFIX.length), value);
        }
        return found;
      }),

    write: (entries, guard) =>
      inTurn(async () => {
        await finishInterruptedWrite();
        const held = await AsyncStorage.getItem(PREFIX + guard.key);
        if ((held ?? undefined) !== guard.value) return false;
        const batch: Batch = [...entries].map(([key, value]) => [PREFIX + key, value ?? REMOVED]);
        // Android writes a batch in one transaction. iOS writes it file by file.
        if (Platform.OS === "ios") await AsyncStorage.setItem(JOURNAL, JSON.stringify(batch));
        await apply(batch);
        return true;
      }),
  };
}
