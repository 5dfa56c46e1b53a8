import type { Services } from "@/services";

import { clock } from "./clock";
import { files } from "./files";
import { lifecycle } from "./lifecycle";
import { newId } from "./new-id";
import { createStorage } from "./storage";

/** The real services that every entry point uses. */
export function createPlatformServices(): Services {
  return { storage: createStorage(), clock, lifecycle, files, newId };
}
