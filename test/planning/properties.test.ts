import { replan, tryEdit, withEdit } from "@hourfern/core/planner";
import { changeSettings, derivedId, live, type Records } from "@hourfern/core/records";
import { MINUTE_MS } from "@hourfern/core/time";
import { runInProcessZone } from "@test/support/process-zone";
import fc from "fast-check";

import { accounts, upTo } from "./accounts";
import { INVARIANTS } from "./invariants";
import { referencePlan } from "./reference";
import { steps } from "./steps";

const numRuns = Number(process.env.PLANNER_RUNS ?? 25);

describe.each([
  ["Pacific/Kiritimati", 1],
  ["America/Los_Angeles", 2],
])("in a process whose zone is %s", (zone, seed) => {
  runInProcessZone(zone);

  test("with no extras in use, the plan is that of a naive reference", () => {
    const property = fc.property(accounts({ extras: false }), ({ records, context }) => {
      const { blocks } = replan(records, context).records.plan;
      const lines = blocks.map(({ start, end, taskId }) => `${start} ${end} ${taskId}`);
      expect(lines).toEqual(referencePlan(records, context));
    });
    fc.assert(property, { seed, numRuns });
  });

  test("every invariant holds through days of use, with all features combined", () => {
    const days = fc.array(steps, { minLength: 4, maxLength: 10 });
    const property = fc.property(
      accounts({ extras: true }),
      days,
      ({ records, context }, taken) => {
        let id = "";
        const moment = { ...context, newId: () => (id = derivedId(id)) };
        for (const { name, afterMin, edit } of taken) {
          moment.now += afterMin * MINUTE_MS;
          const given = withEdit(
            name === "wait" ? records : replan(records, moment).records,
            edit,
            moment,
          );
          const outcome = { ...replan(given, moment), given, moment, step: name };
          for (const [rule, breachesOf] of Object.entries(INVARIANTS)) {
            expect({ rule, breaches: breachesOf(outcome) }).toEqual({ rule, breaches: [] });
          }
          records = outcome.records;
        }
      },
    );
    fc.assert(property, { seed, numRuns });
  });

  test("protection gives up no deadline, and changes the plan only to save one", () => {
    const atRisk = ({ task }: Records): string[] =>
      live(task).flatMap(({ id, atRisk }) => (atRisk ? id : []));
    const property = fc.property(
      accounts({ extras: true }),
      upTo(300),
      ({ records, context }, afterMin) => {
        const switched = (from: Records, protectDeadlines: boolean, now: number): Records =>
          tryEdit(from, changeSettings({ protectDeadlines }), { ...context, now }).records;
        const now = context.now + afterMin * MINUTE_MS;
        for (const from of [records, switched(records, false, context.now)]) {
          const [plain, guarded] = [switched(from, false, now), switched(from, true, now)];
          const savesOne = atRisk(guarded).length < atRisk(plain).length;
          expect(atRisk(plain)).toEqual(expect.arrayContaining(atRisk(guarded)));
          expect(JSON.stringify(guarded.plan) !== JSON.stringify(plain.plan)).toBe(savesOne);
        }
      },
    );
    fc.assert(property, { seed, numRuns });
  });
});
