import { z } from "zod";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
export const RESEND_WAIT_SEC = 60;
export const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const MAX_DEVICE_NAME_LENGTH = 80;

const EMAIL_FORM = "Email must be an address such as name@example.com";
const CODE_FORM = `Code must be ${CODE_LENGTH} digits`;

const emailField = z
  .string(EMAIL_FORM)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_FORM, abort: true })
  .regex(z.regexes.html5Email, { error: EMAIL_FORM, abort: true })
  .refine((email) => /@.+\./.test(email), EMAIL_FORM);

const codeField = z
  .string(CODE_FORM)
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_FORM);

/** The user never types this name, so an odd one is tidied and not refused. */
const deviceNameField = z
  .string("deviceName must be text")
  .overwrite((name) =>
    name
      .slice(0, MAX_DEVICE_NAME_LENGTH)
      .replace(/\p{Cc}/gu, " ")
      .trim(),
  )
  .optional()
  .describe("Shown in the account's list of devices.");

export const codeRequestSchema = z.object({ email: emailField });

export const codeSentSchema = z.object({ resendAfterSec: z.int() });

export const codeSignInSchema = z.object({
  email: emailField,
  code: codeField,
  deviceName: deviceNameField,
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

export const passwordSignInSchema = z.object({
  email: emailField,
  password: z
    .string("Password is required")
    .min(1, "Password is required")
    .max(MAX_PASSWORD_LENGTH, `Password must be at most ${MAX_PASSWORD_LENGTH} characters`),
  deviceName: deviceNameField,
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const signedInSchema = z.object({ token: z.string(), userId: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;
