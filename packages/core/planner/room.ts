import type { Context } from "../records";
import { MINUTE_MS } from "../time";
import type { Availability } from "./availability";
import { cutOut, longestMs, padded, type Span } from "./spans";

export const MIN_PART_MS = 15 * MINUTE_MS;

/** The least room in which any of the work can be placed. */
export function leastRoomMs(workMs: number, splittable: boolean): number {
  return splittable && workMs >= 2 * MIN_PART_MS ? MIN_PART_MS : workMs;
}

/** How much of the work goes into the room. A part shrinks rather than leave a stub. */
export function partMs(workMs: number, roomMs: number): number {
  return workMs <= roomMs ? workMs : Math.min(roomMs, workMs - MIN_PART_MS);
}

type Bounds = Pick<Availability, "horizon" | "open" | "breakMs" | "workAllowanceMs">;

/** The time that is still free while a plan is laid out. */
export class Room {
  private readonly horizon: Bounds["horizon"];
  private readonly breakMs: number;
  private readonly open: Record<Context, Span[]>;
  private readonly workAllowanceMs: number[] | null;
  /** No gap is longer than this. Once the horizon is full, it turns most tasks away at once. */
  private readonly boundMs: Record<Context, number> = { work: Infinity, private: Infinity };

  constructor({ horizon, open, breakMs, workAllowanceMs }: Bounds) {
    this.horizon = horizon;
    this.breakMs = breakMs;
    this.open = { work: [...open.work], private: [...open.private] };
    this.workAllowanceMs = workAllowanceMs && [...workAllowanceMs];
  }

  copy(): Room {
    const { horizon, open, breakMs, workAllowanceMs } = this;
    return new Room({ horizon, open, breakMs, workAllowanceMs });
  }

  /** The earliest slot from `from` on for the work, or for a part of it if it may be split. */
  find(context: Context, from: number, workMs: number, splittable: boolean): Span | undefined {
    const leastMs = leastRoomMs(workMs, splittable);
    if (leastMs > this.boundMs[context]) return undefined;
    for (const gap of this.open[context]) {
      let start = Math.max(gap.start, from);
      while (gap.end - start >= leastMs) {
        const roomMs = Math.min(gap.end - start, this.allowanceMs(context, start));
        if (roomMs >= leastMs) return { start, end: start + partMs(workMs, roomMs) };
        // The day's limit is reached, but a gap may run on into the next day.
        start = this.horizon.days[this.dayIndexAt(start)]?.end ?? gap.end;
      }
    }
    this.boundMs[context] = longestMs(this.open[context]);
    return undefined;
  }

  /** Takes a block's time, and the break on both sides of it in either context. */
  take(context: Context, block: Span): void {
    const taken = padded(block, this.breakMs);
    cutOut(this.open[context], taken);
    if (this.breakMs > 0) cutOut(this.open[context === "work" ? "private" : "work"], taken);
    if (context === "work" && this.workAllowanceMs && block.start >= this.horizon.start) {
      const leftMs = this.allowanceMs(context, block.start) - (block.end - block.start);
      this.workAllowanceMs[this.dayIndexAt(block.start)] = leftMs;
    }
  }

  /** No set of blocks that end by `until` is longer than this, each counted with one break. */
  capacityMs(context: Context, until: number): number {
    let capacityMs = 0;
    for (const { start, end } of this.open[context]) {
      if (start < until) capacityMs += Math.min(end, until) - start + this.breakMs;
    }
    return capacityMs;
  }

  /** What the daily limit leaves for a block that starts at `start`. */
  allowanceMs(context: Context, start: number): number {
    if (!this.workAllowanceMs || context !== "work") return Infinity;
    return this.workAllowanceMs[this.dayIndexAt(start)] ?? 0;
  }

  private dayIndexAt(epochMs: number): number {
    return this.horizon.days.findIndex((day) => epochMs < day.end);
  }
}
