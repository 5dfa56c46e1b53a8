import type { DeviceLocale } from "@/lib/format";

import type { BackendService } from "./backend";
import type { ClockService } from "./clock";
import type { CredentialStore } from "./credentials";
import type { FileService } from "./files";
import type { LifecycleService } from "./lifecycle";
import type { NetworkService } from "./network";
import type { PhoneCalendarService } from "./phone-calendars";
import type { ReminderService } from "./reminders";
import type { StorageService } from "./storage";
import type { WidgetService } from "./widgets";

/** Everything outside the app's own code. An entry point hands these in. */
export interface Services {
  storage: StorageService;
  clock: ClockService;
  lifecycle: LifecycleService;
  files: FileService;
  newId: () => string;
  locale: () => DeviceLocale;
  backend: BackendService;
  credentials: CredentialStore;
  network: NetworkService;
  /** Null in a browser. */
  phoneCalendars: PhoneCalendarService | null;
  reminders: ReminderService;
  /** Null in a browser and in Expo Go. */
  widgets: WidgetService | null;
}
