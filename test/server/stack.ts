import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import type { Mail } from "@hourfern/api/mail/mailer";

import { startMailCatcher } from "../../dev/server/mail-catcher";
import { latestCode } from "./mailbox";
import { RELEASE, startServerProcess } from "./server-process";
import { createThrowawayDatabase } from "./throwaway-database";

interface Stack {
  /** Serves the API and the web app. */
  url: string;
  stop: () => Promise<void>;
}

/**
 * The built server on a throwaway database, with real SMTP. Processes started afterwards, such as
 * Playwright's workers, can call `mailedCode`.
 */
export async function startStack(): Promise<Stack> {
  const database = await createThrowawayDatabase();
  const mails: Mail[] = [];
  const catcher = await startMailCatcher((mail) => mails.push(mail));
  const inbox = createServer((_request, response) => response.end(JSON.stringify(mails)));
  await once(inbox.listen(0, "127.0.0.1"), "listening");
  process.env.HOURFERN_INBOX_URL = `http://127.0.0.1:${(inbox.address() as AddressInfo).port}`;

  async function clearUp(): Promise<void> {
    inbox.close();
    await catcher.close();
    await database.drop();
  }

  try {
    const server = await startServerProcess(RELEASE, {
      DATABASE_URL: database.url,
      SMTP_URL: catcher.smtpUrl,
    });
    return { url: server.url, stop: () => server.stop().then(clearUp) };
  } catch (error) {
    await clearUp();
    throw error;
  }
}

/** The latest code mailed to `email`. It has arrived by the time its request is answered. */
export async function mailedCode(email: string): Promise<string> {
  const inboxUrl = process.env.HOURFERN_INBOX_URL;
  if (!inboxUrl) throw new Error("Mail can be read only after startStack() has run");
  const response = await fetch(inboxUrl);
  return latestCode((await response.json()) as Mail[], email);
}
