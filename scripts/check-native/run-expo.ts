import { execFileSync } from "node:child_process";
import path from "node:path";

import { EXPO_CLI, EXPO_ENV } from "../expo";

export const ROOT = path.join(import.meta.dirname, "../..");
export const APP = path.join(ROOT, "apps/mobile");

export function runExpo(project: string, args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    stdio: ["ignore", "ignore", "inherit"],
    // The checks expect the default identifier.
    env: { ...EXPO_ENV, CI: "1", HOURFERN_APP_ID: "" },
  });
}
