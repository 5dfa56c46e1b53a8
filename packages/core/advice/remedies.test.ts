import { instant, windowsOn } from "@test/support/builders";
import { HIGH, jan, LOW, planning, type Planning } from "@test/support/planning";

import { firstRemedy, remediesFor, riskOf, savableDeadlines } from ".";
import { changeSettings } from "../records";

const WHOLE_DAY = { ...HIGH, durationMin: 480 };
const DUE_TUESDAY = { ...LOW, deadline: instant(jan(12, "17:00")) };

const crowdedOut = (): Planning =>
  planning(
    { A: WHOLE_DAY, B: WHOLE_DAY, X: DUE_TUESDAY, Y: DUE_TUESDAY },
    { now: jan(11, "09:00") },
  );
const tooLong = (): Planning =>
  planning({ X: { durationMin: 180, deadline: instant(jan(11, "12:00")) } });
const overdue = (): Planning => planning({ X: { deadline: instant(jan(8, "12:00")) } });
const withoutWindow = (): Planning => planning({ X: { context: "private", durationMin: 240 } });
const planWithoutHours = (): Planning =>
  planning({ X: {} }, { windows: windowsOn([6], "10:00", "12:00", "private") });
const horizonFull = (): Planning =>
  planning({ A: {}, B: {}, X: LOW }, { windows: windowsOn([2], "10:00", "11:00", "work") });

test.each([
  [tooLong, "Ends 1 h after its deadline", "Only 2 h of work time is open before then."],
  [
    crowdedOut,
    "Ends 17 h after its deadline",
    "No gap before then is long enough for it in one piece.",
  ],
  [overdue, "Overdue by 3 days", "Its deadline has passed."],
])("a task at risk says by how much: %p", (arrange, sentence, cause) => {
  const plan = arrange();
  expect(riskOf(plan.outlook, plan.task("X").id)).toEqual({ sentence, cause });
});

test.each([
  [crowdedOut, ["Protect deadlines", "Set priority to high", "Do it now"]],
  [tooLong, ["Shorten to 2 h", "Move deadline by 1 day"]],
  [overdue, ["Move deadline by 3 days"]],
  [withoutWindow, ["Allow splitting", "Shorten to 3 h"]],
  [planWithoutHours, ["Make it a private task"]],
  [horizonFull, ["Make it a top task"]],
])("only remedies that work are offered: %p", (arrange, labels) => {
  const plan = arrange();
  const { id } = plan.task("X");
  const remedies = remediesFor(plan.records, id, plan.context);
  expect(remedies.map(({ label }) => label)).toEqual(labels);
  expect(firstRemedy(plan.records, id, plan.context)?.label).toBe(labels[0]);
  for (const { edit } of remedies) {
    const cured = plan.fork().edit(edit);
    expect(cured.task("X")).toMatchObject({ status: "open", atRisk: false });
    expect(cured.outlook.unscheduled.map(({ taskId }) => taskId)).not.toContain(id);
  }
});

test("a task that is planned in time has no risk and no remedies", () => {
  const plan = planning({ X: DUE_TUESDAY });
  const { id } = plan.task("X");
  expect([riskOf(plan.outlook, id), remediesFor(plan.records, id, plan.context)]).toEqual([
    null,
    [],
  ]);
});

test("the offer of protection counts the deadlines that it would save", () => {
  const plan = crowdedOut();
  expect(savableDeadlines(plan.records, plan.context)).toBe(2);
  plan.edit(changeSettings({ protectDeadlines: true }));
  expect(savableDeadlines(plan.records, plan.context)).toBe(0);
  expect(savableDeadlines(tooLong().records, plan.context)).toBe(0);
});
