import { MINUTE_MS, type Instant } from "../time";

/** A stretch of time in epoch milliseconds. The end is not part of it. */
export interface Span {
  start: number;
  end: number;
}

const START_STEP_MS = 5 * MINUTE_MS;

export function roundUpToStep(epochMs: number): number {
  return Math.ceil(epochMs / START_STEP_MS) * START_STEP_MS;
}

export function spanOf({ start, end }: { start: Instant; end: Instant }): Span {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function totalMs(spans: readonly Span[]): number {
  return spans.reduce((sum, { start, end }) => sum + end - start, 0);
}

export function longestMs(stretches: readonly Span[]): number {
  return stretches.reduce((longest, { start, end }) => Math.max(longest, end - start), 0);
}

export function padded({ start, end }: Span, paddingMs: number): Span {
  return { start: start - paddingMs, end: end + paddingMs };
}

/** Grows a span to whole minutes. */
export function inWholeMinutes({ start, end }: Span): Span {
  return {
    start: Math.floor(start / MINUTE_MS) * MINUTE_MS,
    end: Math.ceil(end / MINUTE_MS) * MINUTE_MS,
  };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function covers(stretches: readonly Span[], span: Span): boolean {
  return stretches.some(({ start, end }) => start <= span.start && span.end <= end);
}

export function byStart(a: Span, b: Span): number {
  return a.start - b.start;
}

/** Takes `cut` out of `stretches`, in place. They must be in order and apart. */
export function cutOut(stretches: Span[], cut: Span): void {
  for (let index = stretches.length - 1; index >= 0; index--) {
    const stretch = stretches[index];
    if (!stretch || stretch.end <= cut.start) return;
    if (stretch.start >= cut.end) continue;
    const before = stretch.start < cut.start && { start: stretch.start, end: cut.start };
    const after = stretch.end > cut.end && { start: cut.end, end: stretch.end };
    const left = before || after;
    if (before && after) stretches.splice(index, 1, before, after);
    else if (left) stretches[index] = left;
    else stretches.splice(index, 1);
  }
}

/** What is left of `stretches`, which must be in order and apart. */
export function without(stretches: readonly Span[], cuts: readonly Span[]): Span[] {
  const left = [...stretches];
  for (const cut of cuts) cutOut(left, cut);
  return left;
}

/** Puts spans in order and makes one stretch of those that touch or overlap. */
export function joined(spans: readonly Span[]): Span[] {
  const stretches: Span[] = [];
  for (const { start, end } of [...spans].sort(byStart)) {
    const last = stretches.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else stretches.push({ start, end });
  }
  return stretches;
}
