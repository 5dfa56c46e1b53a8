import type { DeviceData, DevicePatch } from "@hourfern/core/device";

import { createQueue } from "@/lib/queue";
import type { StorageService } from "@/services/storage";

import { createDeviceStore } from "./device-store";
import { listTouchedKeys, selectEntries, type Entries } from "./entries";

interface Owner<Step> {
  current(): DeviceData;
  /** Storage holds something new. The owner starts from it and applies its unsaved steps again. */
  rebase(stored: Entries, unsaved: readonly Step[]): void;
}

export interface Saver<Step> {
  /** Notes patches that are applied but unsaved. Without a step they wait for the next save. */
  add(patches: readonly DevicePatch[], step?: Step): void;
  /** Takes in what other writers have saved. */
  catchUp(): Promise<void>;
  /** Saves every step so far. After a failure the steps are kept for the next try. */
  flush(): Promise<void>;
}

/** Saves behind the screen's back, and never over another tab's or a headless run's work. */
export function createSaver<Step>(storage: StorageService, owner: Owner<Step>): Saver<Step> {
  const store = createDeviceStore(storage);
  const inTurn = createQueue();
  let unsaved: { keys: string[]; step: Step | undefined }[] = [];

  async function catchUp(): Promise<void> {
    const stored = await store.load();
    if (!stored) return;
    const steps = unsaved.flatMap(({ step }) => (step === undefined ? [] : [step]));
    unsaved = [];
    owner.rebase(stored, steps);
  }

  async function flush(): Promise<void> {
    while (unsaved.some(({ step }) => step !== undefined)) {
      const data = owner.current();
      const count = unsaved.length;
      const keys = unsaved.flatMap((item) => item.keys);
      const saved = await store.save(selectEntries(data, keys));
      if (saved) unsaved.splice(0, count);
      else await catchUp();
    }
  }

  return {
    add(patches, step) {
      const keys = patches.flatMap(listTouchedKeys);
      if (keys.length > 0) unsaved.push({ keys, step });
    },
    catchUp: () => inTurn(catchUp),
    flush: () => inTurn(flush),
  };
}
