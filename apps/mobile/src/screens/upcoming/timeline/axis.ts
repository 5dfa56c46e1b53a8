/** Wall-clock minutes since midnight. */
export interface Stretch {
  from: number;
  to: number;
}

export interface Axis {
  /** The full hours that get a line and a label. */
  hours: number[];
  /** Long runs of hours with nothing in them, drawn as a thin band. */
  folds: Stretch[];
  height: number;
  offsetOf: (minute: number) => number;
  boxOf: (stretch: Stretch) => { top: number; height: number };
}

const HOUR_HEIGHT = 50;
const FOLD_HEIGHT = 36;
const SHORTEST_FOLD_HOURS = 3;
const HOURS_OF_DAY = Array.from({ length: 24 }, (_, hour) => hour);
const USUAL_DAY: Stretch = { from: 9 * 60, to: 17 * 60 };

/** The hours that `used` touches, and the pauses between them that are too short to fold. */
function openHours(used: readonly Stretch[]): number[] {
  const touched = HOURS_OF_DAY.filter((hour) =>
    used.some(({ from, to }) => from < (hour + 1) * 60 && to > hour * 60),
  );
  return touched.flatMap((hour, index) => {
    const next = touched[index + 1] ?? Infinity;
    return next - hour > SHORTEST_FOLD_HOURS ? hour : HOURS_OF_DAY.slice(hour, next);
  });
}

/**
 * One time axis for all the days of a week. It stretches where a short item needs more room than
 * its minutes give it, so nothing overlaps, and it folds the empty middle of a night shift's day.
 */
export function buildAxis(
  used: readonly Stretch[],
  items: readonly (Stretch & { minHeight: number })[],
): Axis {
  const open = openHours(used.length > 0 ? used : [USUAL_DAY]);
  const hours = [...new Set(open.flatMap((hour) => [hour, hour + 1]))];
  const shown = { from: Math.min(...hours) * 60, to: Math.max(...hours) * 60 };
  const folds = open.flatMap((hour, index): Stretch[] => {
    const next = open[index + 1];
    return next !== undefined && next > hour + 1 ? [{ from: (hour + 1) * 60, to: next * 60 }] : [];
  });

  const offsets = [0];
  let height = 0;
  for (let minute = shown.from; minute < shown.to; minute++) {
    const covers = ({ from, to }: Stretch): boolean => from <= minute && minute < to;
    const fold = folds.find(covers);
    height += Math.max(
      fold ? FOLD_HEIGHT / (fold.to - fold.from) : HOUR_HEIGHT / 60,
      ...items.filter(covers).map((item) => item.minHeight / (item.to - item.from)),
    );
    offsets.push(Math.round(height));
  }
  const offsetOf = (minute: number): number =>
    offsets[Math.min(minute, shown.to) - shown.from] ?? 0;
  return {
    hours,
    folds,
    height: offsetOf(shown.to),
    offsetOf,
    boxOf: ({ from, to }) => ({ top: offsetOf(from), height: offsetOf(to) - offsetOf(from) }),
  };
}
