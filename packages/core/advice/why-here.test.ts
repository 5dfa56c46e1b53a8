import { mondayAppointment } from "@test/support/agenda";
import { instant, newId, windowsOn } from "@test/support/builders";
import { blockedDate, HIGH, jan, LOW, planning, type Planning } from "@test/support/planning";

import { whyHere, whyUnscheduled } from ".";
import { finishTask, finishWorkForToday, releaseBlock, startNow } from "../tasks";

const EARLY = { now: jan(11, "08:00") };
const WHOLE_DAY = { ...HIGH, durationMin: 480 };
const MONDAY_HOUR = { windows: windowsOn([1], "10:00", "11:00", "work") };
const id = newId();

/** Each sentence, with a plan in which it is the reason for the task X. */
const REASONS: Record<string, () => Planning> = {
  "It is first in line, with nothing in its way.": () => planning({ X: {} }),
  "It starts as soon as your private hours begin.": () => planning({ X: { context: "private" } }),
  "It starts with your first work hours after your time off.": () =>
    planning({ X: {} }, { more: [blockedDate("2027-01-11")] }),
  "It needs 8 h in one piece, and no earlier work window has that much.": () =>
    planning({ X: WHOLE_DAY }),
  "This is the first free time from its earliest start.": () =>
    planning({ X: { notBefore: instant(jan(13, "00:00")) } }),
  "You chose “Not now”, so it waits for at least an hour.": () =>
    planning({ X: {} }).onBlock("X", releaseBlock),
  "It waits for “A”.": () => planning({ A: { id }, X: { afterTaskIds: [id] } }),
  "“Call” in your calendar leaves no room for it sooner.": () =>
    planning({ X: {} }, { more: [mondayAppointment("Call", "10:30", "11:00")] }),
  "You are done with work for today.": () => planning({ X: {} }).edit(finishWorkForToday()),
  "First in line after “A”, which you are doing now.": () => planning({ A: LOW }).add("X", HIGH),
  "“A” goes first, with a score of 60 against 16.": () => planning({ A: HIGH, X: LOW }, EARLY),
  "“A” has the same score and was in line first.": () => planning({ A: {}, X: {} }, EARLY),
  "“Due” goes first, so that a deadline is met.": () =>
    planning(
      { A: WHOLE_DAY, X: WHOLE_DAY, Due: { ...LOW, deadline: instant(jan(12, "17:00")) } },
      { ...EARLY, settings: { protectDeadlines: true } },
    ),
  "Any sooner, it would go over your daily limit of work.": () =>
    planning({ A: {}, X: {} }, { settings: { dailyWorkLimitMin: 90 } }),
  "It is about to start, so it stays where it was planned.": () =>
    planning({ A: {}, X: {} }).at(jan(11, "10:40")).onTask("A", finishTask),
  "It was planned for earlier today, and waits to be ticked off.": () =>
    planning({ X: {} }).at(jan(11, "12:00")),
  "You chose this time yourself.": () => planning({ A: {}, X: {} }).onTask("X", startNow),
  "It needs 4 h in one piece, and your longest private window is 3 h.": () =>
    planning({ X: { context: "private", durationMin: 240 } }),
  "You have no private hours in the next 14 days.": () =>
    planning({ X: { context: "private" } }, MONDAY_HOUR),
  "It needs 1 h in one piece, and no gap that long is left in the next 14 days.": () =>
    planning({ A: {}, B: {}, X: {} }, MONDAY_HOUR),
  "It needs 1 h in one piece, which is more than your daily limit.": () =>
    planning({ X: {} }, { settings: { dailyWorkLimitMin: 30 } }),
  "It may not start within the work hours of the next 14 days.": () =>
    planning({ X: { notBefore: instant(jan(30, "09:00")) } }),
};

test.each(Object.entries(REASONS))("why here: %s", (sentence, arrange) => {
  const plan = arrange();
  expect(whyHere(plan.outlook, plan.task("X").id)).toBe(sentence);
});

test("with breaks on, the reason is still the task that goes first", () => {
  const plan = planning({ A: HIGH, X: LOW }, { ...EARLY, settings: { breakMin: 10 } });
  expect(whyHere(plan.outlook, plan.task("X").id)).toMatch(/^“A” goes first/);
});

test("a lower task that only filled an earlier gap is not named as the reason", () => {
  const plan = planning({ A: HIGH, X: { durationMin: 480 }, Filler: LOW }, EARLY);
  expect(whyHere(plan.outlook, plan.task("X").id)).toMatch(/^“A” goes first/);
});

test("the rest of a partly planned task has a reason of its own", () => {
  const plan = planning({ X: { durationMin: 200, splittable: true } }, MONDAY_HOUR);
  expect(whyUnscheduled(plan.outlook, plan.task("X").id)).toBe(
    "Your work hours have no room left for 1 h 20 min of it in the next 14 days.",
  );
});

test("a done task has no reason", () => {
  const plan = planning({ X: {} }).onTask("X", finishTask);
  expect(whyHere(plan.outlook, plan.task("X").id)).toBeNull();
});
