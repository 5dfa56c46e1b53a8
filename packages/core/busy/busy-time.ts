/** A stretch in which nothing is planned, in epoch milliseconds. The end is not part of it. */
export interface BusyTime {
  start: number;
  end: number;
  /** Empty for an event whose title stayed on the phone that it came from. */
  title: string;
}

export function spanKey({ start, end }: BusyTime): string {
  return `${start}-${end}`;
}

/** What to call a busy time on a device that holds `phoneTitles` for its own calendars. */
export function busyTitle(busy: BusyTime, phoneTitles: Readonly<Record<string, string>>): string {
  return busy.title || phoneTitles[spanKey(busy)] || "Busy";
}

export function inTimeOrder(a: BusyTime, b: BusyTime): number {
  return (
    a.start - b.start || a.end - b.end || Number(a.title > b.title) - Number(a.title < b.title)
  );
}
