import type { Span } from "../planner";
import type { PlanBlock } from "../records";
import { MINUTE_MS } from "../time";

export function spanOf(block: PlanBlock): Span {
  return { start: Date.parse(block.start), end: Date.parse(block.end) };
}

export function minutesIn(spans: readonly Span[]): number {
  return Math.round(spans.reduce((sum, { start, end }) => sum + end - start, 0) / MINUTE_MS);
}

/** What lies within `bounds` of each span. */
export function clip<T extends Span>(spans: readonly T[], bounds: Span): T[] {
  return spans.flatMap((span) => {
    const start = Math.max(span.start, bounds.start);
    const end = Math.min(span.end, bounds.end);
    return start < end ? [{ ...span, start, end }] : [];
  });
}

export function subtract<T extends Span>(spans: readonly T[], cuts: readonly Span[]): readonly T[] {
  return cuts.reduce(
    (left, cut) => [
      ...clip(left, { start: -Infinity, end: cut.start }),
      ...clip(left, { start: cut.end, end: Infinity }),
    ],
    spans,
  );
}
