import { readBackup, restorePatch, toBackup } from "@hourfern/core/backup";
import { replan } from "@hourfern/core/planner";
import { live } from "@hourfern/core/records";
import { deleteTask, finishTask } from "@hourfern/core/tasks";
import { DAY_MS, MINUTE_MS } from "@hourfern/core/time";

import type { Client } from "./client";
import { addTask, households, syncInTurn, titlesIn } from "./household";

const newHousehold = households();

/** The export has a done task and one that waits for it. The first has been deleted since. */
async function exportedThenDeleted() {
  const home = newHousehold();
  const [phone, stale] = [await home.signedIn(), await home.signedIn()];
  const first = addTask(phone, "First");
  addTask(phone, "Second", { afterTaskIds: [first] });
  phone.engine.edit(finishTask(first));
  await syncInTurn(phone, stale);
  home.pass(MINUTE_MS);
  const backup = readBackup(JSON.stringify(toBackup(phone.state().records, phone.clock.now())));
  phone.engine.edit(deleteTask(first));
  await syncInTurn(phone);
  home.pass(MINUTE_MS);

  const restoreOn = ({ engine }: Client): void =>
    engine.transact((data, moment) => restorePatch(data, backup, moment), "edit");
  const named = (title: string) =>
    live(phone.state().records.task).find((task) => task.title === title);
  const expectRestored = async (): Promise<void> => {
    await syncInTurn(phone);
    const { records } = phone.state();
    expect(titlesIn(records)).toEqual(["First", "Second"]);
    expect(named("Second")?.afterTaskIds).toEqual([named("First")?.id]);
    expect(live(records.planBlock)).toContainEqual(
      expect.objectContaining({ taskId: named("First")?.id, state: "done" }),
    );
  };
  return { home, phone, stale, named, restoreOn, expectRestored };
}

it("keeps tasks restored on a device that had not seen their deletion", async () => {
  const { stale, restoreOn, expectRestored } = await exportedThenDeleted();
  restoreOn(stale);
  await syncInTurn(stale);
  await expectRestored();
});

it("keeps tasks restored on an empty device that signs in afterwards, time and again", async () => {
  const { home, phone, named, restoreOn, expectRestored } = await exportedThenDeleted();
  for (let round = 0; round < 2; round++) {
    const fresh = await home.signedOut();
    restoreOn(fresh);
    await home.signIn(fresh);
    await expectRestored();

    phone.engine.edit(deleteTask(named("First")?.id ?? ""));
    await syncInTurn(phone, fresh);
    expect(titlesIn(fresh.state().records)).toEqual(["Second"]);
  }
});

it("reopens a task whose block is done here and missed in the restored export", async () => {
  const home = newHousehold();
  const [phone, staleDevice] = [await home.signedIn(), await home.signedIn()];
  const taskId = addTask(phone, "Draft invoice");
  await syncInTurn(phone, staleDevice);
  phone.engine.edit(finishTask(taskId));
  await syncInTurn(phone);
  const nextDay = { ...staleDevice.engine.context(), now: staleDevice.clock.now() + DAY_MS };
  const { records } = replan(staleDevice.state().records, nextDay);
  const backup = readBackup(JSON.stringify(toBackup(records, nextDay.now)));

  phone.engine.transact((data, moment) => restorePatch(data, backup, moment), "edit");
  await syncInTurn(phone);
  await phone.engine.refresh();

  expect(phone.state().records.task.get(taskId)?.status).toBe("open");
});
