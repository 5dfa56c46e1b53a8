import type { Mail } from "@hourfern/api/mail/mailer";

/** The code in the latest mail to `email`. */
export function latestCode(mails: Mail[], email: string): string {
  const address = email.trim().toLowerCase();
  const code = mails.findLast(({ to }) => to === address)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No code was mailed to ${address}`);
  return code;
}
