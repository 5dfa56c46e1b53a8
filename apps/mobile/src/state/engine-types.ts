import type { DeviceData, LocalState, ReplanCause } from "@hourfern/core/device";
import type { Outlook, Replanned } from "@hourfern/core/planner";
import type { Change, Edit, EditContext } from "@hourfern/core/records";
import type { StoreApi } from "zustand/vanilla";

import type { PatchMaker } from "./step";

export interface EngineState extends DeviceData {
  /** "newer" means that a later version of the app wrote the stored data. */
  status: "loading" | "ready" | "unreadable" | "newer";
  outlook: Outlook;
  /** Moves on with each replan and each full minute. */
  now: number;
  saveFailed: boolean;
  /** The chosen country's holidays could not be loaded, so the plan ignores them. */
  holidaysMissing: boolean;
}

export interface Edited {
  /** What the edit itself wrote, without the replan. */
  changes: readonly Change[];
  undo: () => void;
}

/** The one path of every change: change the records, replan, save, and tell the listeners. */
export interface Engine {
  store: StoreApi<EngineState>;
  /** Reads the stored data, unless that is done. It never rejects: `status` tells how it went. */
  open: () => Promise<void>;
  /** Applies at once and saves behind it. Throws the edit's `InputError`. */
  edit: (edit: Edit) => Edited;
  /** The plan that an edit would give. Nothing is changed. */
  preview: (edit: Edit) => Replanned;
  /** For changes that are not the user's. A null cause skips the replan. */
  transact: (make: PatchMaker, cause: ReplanCause | null) => void;
  setLocal: (fields: Partial<LocalState>) => void;
  context: () => EditContext;
  /** Takes in what other writers saved, rolls over and replans. */
  refresh: () => Promise<void>;
  /** Resolves once everything so far is stored, trying again after a failed write. */
  saved: () => Promise<void>;
  /** Empties the device. No deletions are queued. */
  clear: () => void;
}
