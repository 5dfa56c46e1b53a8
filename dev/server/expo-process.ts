import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

import { EXPO_CLI, EXPO_ENV } from "../../scripts/expo";

const POLL_EVERY_MS = 200;

interface ExpoProcess {
  /** True once it answers, and false if it ends before that. */
  started: Promise<boolean>;
  exitCode: Promise<number>;
}

function answers(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    ({ ok }) => ok,
    () => false,
  );
}

function whenStopping(stop: () => void): void {
  for (const event of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) process.on(event, stop);
  // A signal to npm alone ends the shell between it and this process, and gets no further.
  const parent = process.ppid;
  setInterval(() => {
    if (process.ppid !== parent) stop();
  }, POLL_EVERY_MS).unref();
}

/** Serves the app from the dev entry, until this process ends or is told to. */
export function startExpo(port: number, apiPort: number): ExpoProcess {
  const expo = spawn(process.execPath, [EXPO_CLI, "start", "--port", String(port)], {
    cwd: new URL("..", import.meta.url),
    env: { ...EXPO_ENV, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    stdio: "inherit",
  });
  whenStopping(() => expo.kill());

  async function waitForStart(): Promise<boolean> {
    while (expo.exitCode === null && expo.signalCode === null) {
      if (await answers(port)) return true;
      await setTimeout(POLL_EVERY_MS);
    }
    return false;
  }

  return {
    started: waitForStart(),
    exitCode: once(expo, "exit").then(() => (expo.killed ? 0 : (expo.exitCode ?? 1))),
  };
}
