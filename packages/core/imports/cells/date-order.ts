export type DayOrder = "dmy" | "mdy";

/** Day and month in either order, perhaps after a weekday and before a year. */
export const DAY_AND_MONTH =
  /^(?:\p{L}+\.?,? )?(\d\d?)([./-]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d)(?!:))?\.?(?!\d)/u;

/** The order that one date shows by itself. Dots are only ever written with the day first. */
function inferDayOrder([, first, mark, second]: RegExpExecArray): DayOrder | undefined {
  if (Number(second) > 12) return "mdy";
  return Number(first) > 12 || mark === "." ? "dmy" : undefined;
}

/** The order that a file's dates show, and an example if some of them could be read either way. */
export function orderOf(dates: readonly string[]): { order: DayOrder; inDoubt?: string } {
  const numeric = dates.map((date) => DAY_AND_MONTH.exec(date)).filter((match) => match !== null);
  const shown = new Set(numeric.flatMap((match) => inferDayOrder(match) ?? []));
  const [order = "dmy"] = shown;
  if (shown.size === 1) return { order };
  const twoWays = numeric.find(([, first, , second]) => {
    const [a, b] = [Number(first), Number(second)];
    return a <= 12 && b <= 12 && a !== b;
  });
  return { order, inDoubt: twoWays?.[0] };
}
