import { CODE_LIFETIME_MIN } from "@hourfern/core/contracts";

import type { Mail } from "./mailer";

export function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Hourfern code`,
    text: [
      `Your Hourfern sign-in code is ${code}`,
      `It works once, within the next ${CODE_LIFETIME_MIN} minutes.`,
      "If you did not ask for it, you can ignore this mail.",
    ].join("\n\n"),
  };
}
