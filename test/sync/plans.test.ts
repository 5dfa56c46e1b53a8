import { saveWindows, weeklyWindows } from "@hourfern/core/hours";
import { live, type Records } from "@hourfern/core/records";
import { finishTask, postponeTask, startNow } from "@hourfern/core/tasks";
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@hourfern/core/time";

import { taskOp } from "../server/ops";
import { aTask, instant } from "../support/builders";
import { addTask, households, plannedBlockOf, syncInTurn } from "./household";

const TUESDAY_8 = "2027-01-12 08:00";
const newHousehold = households();
const historyIn = ({ planBlock }: Records): string[] => live(planBlock).map(({ state }) => state);

/** Both devices have one task, planned for Monday at 14:00. */
async function twoDevices() {
  const home = newHousehold();
  const [phone, tablet] = [await home.signedIn(), await home.signedIn()];
  const id = addTask(phone, "Invoice", {
    notBefore: instant("2027-01-11 14:00"),
    deadline: instant("2027-01-13 12:00"),
  });
  await syncInTurn(phone, tablet);
  home.pass(MINUTE_MS);
  return { home, phone, tablet, id };
}

it("never stamps or queues a task for atRisk and rescheduleCount", async () => {
  const { home, tablet, id } = await twoDevices();
  const updatedAt = tablet.task(id)?.updatedAt;
  home.moveTo("2027-01-14 08:00");
  await syncInTurn(tablet);
  expect(tablet.task(id)).toMatchObject({ atRisk: true, rescheduleCount: 1, updatedAt });
  expect(tablet.pushed().map(({ kind }) => kind)).toEqual(["planBlock", "plan"]);
});

it("replaces a plan whole with one of a higher version", async () => {
  const { home, phone, tablet, id } = await twoDevices();
  const other = addTask(phone, "Offer", { notBefore: instant("2027-01-11 15:00") });
  await syncInTurn(phone, tablet);
  phone.engine.edit(startNow(id));
  home.pass(MINUTE_MS);
  tablet.engine.edit(startNow(other));
  await syncInTurn(tablet, phone, tablet);

  expect(plannedBlockOf(phone, other).start).toBe(instant("2027-01-11 10:02"));
  expect(plannedBlockOf(phone, id).pinned).toBeUndefined();
  expect(tablet.state().records.plan.blocks).toEqual(phone.state().records.plan.blocks);
});

it("keeps a Start now against a device that has only woken up", async () => {
  const { home, phone, tablet } = await twoDevices();
  const id = addTask(phone, "Offer", { durationMin: 240 });
  await syncInTurn(phone, tablet);
  const shelved = await home.close(tablet);
  home.moveTo("2027-01-12 09:07");
  phone.engine.edit(startNow(id));
  await syncInTurn(phone);
  home.pass(10 * MINUTE_MS);

  await syncInTurn(await home.launch(shelved), phone);
  expect(plannedBlockOf(phone, id).start).toBe(instant("2027-01-12 09:07"));
});

it("uploads a plan for a task that arrived without one", async () => {
  const { home, phone } = await twoDevices();
  const task = aTask();
  await (await home.server.device(home.email)).push([taskOp(task)]);
  await syncInTurn(phone);
  expect((await home.stored()).plan.blocks.map(({ taskId }) => taskId)).toContain(task.id);
});

describe("history", () => {
  it("counts one miss when two devices roll over", async () => {
    const { home, phone, tablet, id } = await twoDevices();
    home.moveTo(TUESDAY_8);
    await syncInTurn(phone, tablet, phone);
    expect(historyIn(await home.stored())).toEqual(["missed"]);
    expect([phone, tablet].map((client) => client.task(id)?.rescheduleCount)).toEqual([1, 1]);
  });

  it.each(["before", "after"])(
    "lets done beat missed when the Done is sent %s the rollover",
    async (when) => {
      const { home, phone, tablet, id } = await twoDevices();
      home.moveTo("2027-01-11 20:00");
      phone.engine.edit(finishTask(id));
      if (when === "before") await syncInTurn(phone);
      home.moveTo(TUESDAY_8);
      await syncInTurn(tablet, phone, tablet);
      expect(historyIn(await home.stored())).toEqual(["done"]);
      expect(tablet.task(id)).toMatchObject({ status: "done", rescheduleCount: 0 });
    },
  );

  it.each(["before", "after"])(
    "drops a stale miss if the plan had been replaced, and was sent %s the rollover",
    async (when) => {
      const { home, phone, tablet, id } = await twoDevices();
      phone.engine.edit(postponeTask(id, "nextWeek"));
      home.moveTo(TUESDAY_8);
      addTask(phone, "Offer");
      if (when === "before") await syncInTurn(phone);
      expect(tablet.task(id)?.rescheduleCount).toBe(1);
      await syncInTurn(tablet, phone, tablet);
      expect(historyIn(await home.stored())).toEqual([]);
      expect(tablet.task(id)?.rescheduleCount).toBe(0);
    },
  );

  it("drops a stale miss if its task was done by then", async () => {
    const { home, tablet, id } = await twoDevices();
    const doneAt = home.server.stamp();
    const done = { ...tablet.task(id), status: "done", completedAt: doneAt, updatedAt: doneAt };
    await (await home.server.device(home.email)).push([{ kind: "task", record: done }]);
    home.moveTo(TUESDAY_8);
    await syncInTurn(tablet);
    expect(historyIn(await home.stored())).toEqual([]);
    expect(tablet.task(id)).toMatchObject({ status: "done", rescheduleCount: 0 });
  });

  it("keeps a real miss from a plan that a stale device replaces the next day", async () => {
    const { home, phone, tablet } = await twoDevices();
    const id = addTask(phone, "Offer");
    await syncInTurn(phone);
    const shelved = await home.close(phone);
    home.moveTo(TUESDAY_8);
    addTask(tablet, "Added offline");
    await syncInTurn(tablet);

    const reopened = await home.launch(shelved);
    await syncInTurn(reopened);
    expect(reopened.task(id)?.rescheduleCount).toBe(1);
  });
});

describe("quiet", () => {
  it("writes nothing for a replan that changes nothing", async () => {
    const { home, tablet } = await twoDevices();
    home.pass(HOUR_MS);
    await tablet.engine.refresh();
    await syncInTurn(tablet);
    expect(tablet.pushed()).toEqual([]);
  });

  it("does not answer a plan from a device whose time-zone data differ", async () => {
    const { home, tablet, id } = await twoDevices();
    const { plan } = await home.stored();
    const later = (time: string): string => toInstant(Date.parse(time) + HOUR_MS);
    const blocks = plan.blocks.map((block) => ({
      ...block,
      start: later(block.start),
      end: later(block.end),
    }));
    const record = { ...plan, planVersion: plan.planVersion + 1, blocks };
    await (await home.server.device(home.email)).push([{ kind: "plan", record }]);

    await syncInTurn(tablet);
    await tablet.engine.refresh();
    await syncInTurn(tablet);
    expect(plannedBlockOf(tablet, id).start).toBe(instant("2027-01-11 14:00"));
    expect(tablet.pushed()).toEqual([]);
  });

  it("falls silent between two idle devices that disagree about the date", async () => {
    const { home, phone } = await twoDevices();
    const ahead = await home.signedIn({ skewMs: DAY_MS });
    await syncInTurn(phone, ahead);
    const before = await home.stored();
    await syncInTurn(phone, ahead, phone, ahead);
    expect(await home.stored()).toEqual(before);
  });
});

it("leaves the overlap of two windows added offline to the newer one", async () => {
  const { home, phone, tablet } = await twoDevices();
  phone.engine.edit(saveWindows({ weekdays: [6], start: "09:00", end: "15:00", context: "work" }));
  home.pass(MINUTE_MS);
  tablet.engine.edit(
    saveWindows({ weekdays: [6], start: "11:00", end: "13:00", context: "private" }),
  );
  await syncInTurn(tablet, phone, tablet);

  for (const records of [phone.state().records, tablet.state().records, await home.stored()]) {
    const saturday = weeklyWindows(records).filter(({ weekday }) => weekday === 6);
    expect(saturday.map(({ start, end, context }) => `${start}–${end} ${context}`)).toEqual([
      "09:00–11:00 work",
      "11:00–13:00 private",
      "13:00–15:00 work",
      "18:00–21:00 private",
    ]);
  }
});
