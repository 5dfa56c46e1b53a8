import ipaddr from "ipaddr.js";
import { z } from "zod";

const NAMED_RANGES = ["loopback", "linklocal", "uniquelocal"];
const PORT_RANGE = "must be a number from 1 to 65535";

const required = z.string("is not set").trim().min(1, { error: "is not set", abort: true });

function isAddressRange(range: string): boolean {
  // A bare number would parse as an address, but is meant as a count of hops.
  const isAddress = /[.:]/.test(range) && (ipaddr.isValid(range) || ipaddr.isValidCIDR(range));
  return isAddress || NAMED_RANGES.includes(range);
}

const configSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  SMTP_URL: required.pipe(
    z.url({ protocol: /^smtps?$/, error: "must be an address such as smtps://user:password@host" }),
  ),
  MAIL_FROM: required.includes("@", "must be an email address"),
  PORT: required
    .transform(Number)
    .pipe(z.int(PORT_RANGE).min(1, PORT_RANGE).max(65535, PORT_RANGE)),
  LISTEN_ADDRESS: z
    .string()
    .trim()
    .default("")
    .transform((address) => address || "0.0.0.0"),
  TRUST_PROXY: z
    .string()
    .default("")
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (ranges) => ranges.every(isAddressRange),
      `must list addresses, ranges such as 10.0.0.0/8, or ${NAMED_RANGES.join(", ")}`,
    ),
});

/** Throws an error that names every missing or malformed setting, and never shows a value. */
export function readConfig(env: NodeJS.ProcessEnv): z.infer<typeof configSchema> {
  const result = configSchema.safeParse(env);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join(".")} ${message}`);
  throw new Error(faults.join("; "));
}
