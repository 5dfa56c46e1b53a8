import type { StorageService } from "@/services/storage";

export interface MemoryStorage extends StorageService {
  values: Map<string, string>;
  /** Switches that make calls fail, as a full or broken disk does. */
  failing: { reads: boolean; writes: boolean };
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  const failing = { reads: false, writes: false };
  return {
    values,
    failing,
    read(keys) {
      if (failing.reads) return Promise.reject(new Error("The disk can't be read"));
      return Promise.resolve(new Map([...values].filter(([key]) => keys?.includes(key) ?? true)));
    },
    write(entries, guard) {
      if (failing.writes) return Promise.reject(new Error("The disk is full"));
      if (values.get(guard.key) !== guard.value) return Promise.resolve(false);
      for (const [key, value] of entries) {
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
      return Promise.resolve(true);
    },
  };
}
