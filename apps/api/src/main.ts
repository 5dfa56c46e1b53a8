// Compiles each schema on its first use, which speeds up a push. It has to load before them.
import "zod/compile";

import { buildApp } from "./app";
import { readConfig } from "./config";
import { createLog, rootCause } from "./log";
import { smtpMailer } from "./mail/smtp";
import { WEB_APP_DIR } from "./paths";
import { openPostgresStore } from "./postgres/store";

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  const log = createLog("info");
  const store = await openPostgresStore(config.DATABASE_URL, log).catch((error: unknown) => {
    throw new Error(`the database at DATABASE_URL can't be used: ${rootCause(error).message}`);
  });
  const mailer = smtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const app = await buildApp(
    { store, mailer, now: Date.now },
    { log, trustedProxies: config.TRUST_PROXY, webAppDir: WEB_APP_DIR },
  );
  await app.listen({ port: config.PORT, host: config.LISTEN_ADDRESS });

  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  // Calls under way may finish, but their connections are not kept alive after that.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  await app.close();
  await store.close();
}

serve().catch((error: unknown) => {
  console.error(`Hourfern stopped: ${rootCause(error).message}`);
  process.exit(1);
});
