export type DateOrder = "dmy" | "mdy" | "ymd";

/** How a locale writes numeric dates. Without a locale, it is that of the process. */
export function dateOrderOf(locale?: string): DateOrder {
  const sample = new Date("2033-11-22T12:00:00Z");
  const written = sample.toLocaleDateString(locale, { timeZone: "UTC" });
  if (written.startsWith("2033")) return "ymd";
  return written.startsWith("11") ? "mdy" : "dmy";
}
