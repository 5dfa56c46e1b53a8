import { MAX_TITLE_LENGTH } from "../records";

/** Text from a file or a calendar as one line, without control characters. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** Cuts text to `max` characters, with an ellipsis and never in the middle of an emoji. */
export function shorten(text: string, max: number): string {
  if (text.length <= max) return text;
  const kept = text.slice(0, max - 1).replace(/[\ud800-\udbff]$/, "");
  return `${kept.trimEnd()}…`;
}

export function asTitle(text: string): string {
  return shorten(oneLine(text), MAX_TITLE_LENGTH);
}
