import { deviceLocale } from "@/lib/device-locale";
import type { Services } from "@/services";

import { createBackend } from "./backend";
import { clock } from "./clock";
import { credentials } from "./credentials";
import { files } from "./files";
import { lifecycle } from "./lifecycle";
import { network } from "./network";
import { newId } from "./new-id";
import { phoneCalendars } from "./phone-calendars";
import { createStorage } from "./storage";

/** The real services that every entry point uses. */
export function createPlatformServices(): Omit<Services, "reminders" | "widgets"> {
  return {
    storage: createStorage(),
    backend: createBackend(),
    locale: deviceLocale,
    clock,
    credentials,
    files,
    lifecycle,
    network,
    newId,
    phoneCalendars,
  };
}
