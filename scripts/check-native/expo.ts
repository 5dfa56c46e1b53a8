import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

export const ROOT = path.join(import.meta.dirname, "../..");
export const APP = path.join(ROOT, "apps/mobile");

const EXPO_CLI = createRequire(path.join(APP, "package.json")).resolve("expo/bin/cli");

export function runExpo(project: string, args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // The checks expect the default identifier.
      HOURFERN_APP_ID: "",
    },
  });
}
