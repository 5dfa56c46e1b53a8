import { readDuration } from "../../capture";

/** Reads "1:30", "1,5 h" or a bare number of units. Zero, Outlook's "none", gives undefined. */
export function readMinutes(text: string, unitMin: number): number | null | undefined {
  const [, hours, minutes] = /^(\d+):([0-5]\d)(?::\d\d)?$/.exec(text) ?? [];
  if (hours !== undefined) return Number(hours) * 60 + Number(minutes) || undefined;
  // Nobody plans in thousandths of a minute, so "1,200" and "1.200" are twelve hundred.
  if (unitMin === 1 && /^[1-9]\d?[,.' ]\d{3}$/.test(text)) return Number(text.replace(/\D/, ""));
  if (!/^(\d+|\d*[.,]\d+)$/.test(text)) return readDuration(text);
  return Number(text.replace(",", ".")) * unitMin || undefined;
}
