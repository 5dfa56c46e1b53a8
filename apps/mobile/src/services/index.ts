import type { ClockService } from "./clock";
import type { FileService } from "./files";
import type { LifecycleService } from "./lifecycle";
import type { StorageService } from "./storage";

/** Everything outside the app's own code. An entry point hands these in. */
export interface Services {
  storage: StorageService;
  clock: ClockService;
  lifecycle: LifecycleService;
  files: FileService;
  newId: () => string;
}
