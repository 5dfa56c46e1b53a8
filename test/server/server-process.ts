import { spawn } from "node:child_process";
import { once } from "node:events";

import { freePort } from "../../dev/server/ports";

/** What `npm start` runs. Like `SOURCE`, it is relative to the repository's root. */
export const RELEASE = ["apps/api/dist/main.js"];
export const SOURCE = ["--import", "tsx", "apps/api/src/main.ts"];

const KEPT_OUTPUT_LENGTH = 200_000;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  output(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a server on loopback, and rejects with its output if it stops. */
export async function startServerProcess(
  entry: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const env = {
    PORT: String(await freePort()),
    MAIL_FROM: "Hourfern <hello@hourfern.test>",
    ...settings,
  };
  const child = spawn(process.execPath, entry, {
    env: { ...process.env, TRUST_PROXY: "", LISTEN_ADDRESS: "127.0.0.1", ...env },
  });
  const closed = once(child, "close");
  let output = "";

  await new Promise<void>((resolve, reject) => {
    function collect(text: string): void {
      output = (output + text).slice(-KEPT_OUTPUT_LENGTH);
      if (text.includes("Server listening")) resolve();
    }
    child.stdout.setEncoding("utf8").on("data", collect);
    child.stderr.setEncoding("utf8").on("data", collect);
    closed.then(() => reject(new Error(`Exit code ${child.exitCode}: ${output}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${env.PORT}`,
    pid: child.pid,
    output: () => output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
