import { createRequire } from "node:module";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Keeps Expo's commands from calling its servers, so that they work without a network. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
