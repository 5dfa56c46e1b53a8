import { totalMs, type Span } from "../planner";
import { MINUTE_MS } from "../time";

export function totalMin(spans: readonly Span[]): number {
  return Math.round(totalMs(spans) / MINUTE_MS);
}

/** What lies within `bounds` of each span. */
export function clip<T extends Span>(spans: readonly T[], bounds: Span): T[] {
  return spans.flatMap((span) => {
    const start = Math.max(span.start, bounds.start);
    const end = Math.min(span.end, bounds.end);
    return start < end ? [{ ...span, start, end }] : [];
  });
}
