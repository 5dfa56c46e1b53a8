import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

/** The app gives up on a call after 10 s, and should hear of a silent mail server before that. */
const TIMEOUT_MS = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
