/** One component of an iCalendar file, from its lines and inner components. */
export function component(kind: string, ...lines: string[]): string {
  return [`BEGIN:${kind}`, ...lines, `END:${kind}`].join("\r\n");
}

export const vcalendar = (...lines: string[]): string =>
  component("VCALENDAR", "VERSION:2.0", ...lines);
export const vevent = (...lines: string[]): string => component("VEVENT", ...lines);
export const vtodo = (...lines: string[]): string => component("VTODO", ...lines);

/** An event in Berlin, from a time such as "20270111T1000" to one such as "1100" on the same day. */
export function meeting(title: string, start: string, end: string, ...lines: string[]): string {
  return vevent(
    `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART;TZID=Europe/Berlin:${start}00`,
    `DTEND;TZID=Europe/Berlin:${start.slice(0, 9)}${end}00`,
    ...lines,
  );
}
