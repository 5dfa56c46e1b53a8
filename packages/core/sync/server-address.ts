import { z } from "zod";

const ADDRESS_FORM = "Server address must look like plan.example.com";

/** This machine, or one on a private network. */
const NEARBY_HOST =
  /^([\w-]+(\.local)?|\[::1\]|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?(\/|$)/i;

function completed(typed: string): string {
  const scheme = /^\w+:\/\//.exec(typed)?.[0];
  const rest = typed.slice(scheme?.length).replace(/\/+$/, "");
  return (scheme?.toLowerCase() ?? (NEARBY_HOST.test(rest) ? "http://" : "https://")) + rest;
}

/** A server's address as people type it, turned into the start of every URL. */
export const serverAddressField = z
  .string()
  .trim()
  .overwrite(completed)
  .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/, { error: ADDRESS_FORM, abort: true })
  .refine(
    (address) => address.startsWith("https:") || NEARBY_HOST.test(address.slice("http://".length)),
    "Server address must start with https://, or others could read your tasks on the way",
  )
  .pipe(z.url(ADDRESS_FORM));
