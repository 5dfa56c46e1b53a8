import { buildApp } from "@hourfern/api/app";
import { createLog, rootCause } from "@hourfern/api/log";
import { smtpMailer } from "@hourfern/api/mail/smtp";

import { openDevStore } from "./dev-store";
import { startExpo } from "./expo-process";
import { startMailCatcher } from "./mail-catcher";
import { printMail, printWelcome } from "./messages";
import { freePort } from "./ports";

const FIRST_API_PORT = 3000;
const FIRST_APP_PORT = 8081;

async function develop(): Promise<void> {
  const log = createLog("warn");
  const { store, description } = await openDevStore(process.env.DATABASE_URL, log);
  const catcher = await startMailCatcher(printMail);
  const mailer = smtpMailer(catcher.smtpUrl, "Hourfern <hello@hourfern.test>");
  const api = await buildApp({ store, mailer, now: Date.now }, { log });
  const apiPort = await freePort(Number(process.env.PORT) || FIRST_API_PORT);
  await api.listen({ port: apiPort, host: "0.0.0.0" });

  const appPort = await freePort(FIRST_APP_PORT);
  const expo = startExpo(appPort, apiPort);
  if (await expo.started) printWelcome({ appPort, apiPort, storage: description });

  process.exitCode = await expo.exitCode;
  await api.close();
  await Promise.all([catcher.close(), store.close()]);
}

develop().catch((error: unknown) => {
  console.error(`Hourfern stopped: ${rootCause(error).message}`);
  process.exit(1);
});
