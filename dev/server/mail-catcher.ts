import { once } from "node:events";
import type { AddressInfo } from "node:net";

import type { Mail } from "@hourfern/api/mail/mailer";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface MailCatcher {
  smtpUrl: string;
  close(): Promise<void>;
}

/** A real SMTP server on a free loopback port, which hands each mail on and delivers none. */
export async function startMailCatcher(onMail: (mail: Mail) => void): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text });
        done();
      }, done);
    },
  });
  smtp.on("error", (error) => console.error(`Mail catcher: ${error.message}`));
  const server = smtp.listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
