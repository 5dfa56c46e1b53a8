import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** Browsers withhold `randomUUID` on plain HTTP, which is how a home network serves the app. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
