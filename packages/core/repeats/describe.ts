import type { RepeatRule } from "../records";
import type { IsoDate } from "../time";

const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

function describeRhythm({ unit, interval, weekdays, afterDone }: RepeatRule): string {
  const span = interval === 1 ? unit : `${interval} ${unit}s`;
  if (afterDone) return `${interval === 1 ? `1 ${unit}` : span} after done`;

  const days = unit === "week" ? WEEKDAYS.filter((_, index) => weekdays.includes(index + 1)) : [];
  if (days.length === 0) return `Every ${span}`;
  const mondayToFriday = days.length === 5 && Math.max(...weekdays) === 5;
  if (mondayToFriday) return interval === 1 ? "Every weekday" : `Every ${span} on weekdays`;
  const names = days.map((day) => (days.length === 1 ? day : day.slice(0, 3))).join(", ");
  return interval === 1 ? `Every ${names}` : `Every ${span} on ${names}`;
}

/** "Every Monday", "Every 2 weeks on Tue, Thu, 6 times", "3 days after done". */
export function describeRepeat(
  rule: RepeatRule,
  formatDate: (date: IsoDate) => string = String,
): string {
  const parts = [describeRhythm(rule)];
  if (rule.count !== null) parts.push(rule.count === 1 ? "once" : `${rule.count} times`);
  if (rule.until !== null) parts.push(`until ${formatDate(rule.until)}`);
  return parts.join(", ");
}
