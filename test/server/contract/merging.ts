import { DAY_MS, HOUR_MS } from "@hourfern/core/time";

import { aTask, newId } from "../../support/builders";
import { planOp, taskOp } from "../ops";
import { times, type World } from "../world";

export function describeMerging(world: World): void {
  const task = aTask();
  const edit = (title: string, offsetMs: number, fields: object = {}): unknown =>
    taskOp(task, { title, updatedAt: world.stamp(offsetMs), ...fields });

  async function titlesAfter(...pushes: unknown[][]): Promise<string[]> {
    const phone = await world.device();
    for (const ops of pushes) await phone.push(ops);
    return (await phone.tasks()).map(({ title }) => title);
  }

  it("keeps the later edit, in either order and within one push", async () => {
    const [earlier, later] = [edit("Earlier", -2000), edit("Later", -1000)];
    expect(await titlesAfter([earlier], [later])).toEqual(["Later"]);
    expect(await titlesAfter([later], [earlier])).toEqual(["Later"]);
    expect(await titlesAfter([earlier, later, earlier])).toEqual(["Later"]);
  });

  it("compares stamps as instants, whatever their offset", async () => {
    const earlier = taskOp(task, { title: "Earlier", updatedAt: "2027-01-05T12:00:00+05:00" });
    const later = taskOp(task, { title: "Later", updatedAt: "2027-01-05T08:00:00Z" });
    expect(await titlesAfter([later], [earlier])).toEqual(["Later"]);
  });

  it("lets a deletion win over a later edit, in either order", async () => {
    const [deleted, later] = [edit("Deleted", -HOUR_MS, { deleted: true }), edit("Later", 0)];
    expect(await titlesAfter([deleted], [later])).toEqual(["Deleted"]);
    expect(await titlesAfter([later], [deleted])).toEqual(["Deleted"]);
  });

  it("breaks a tie the same way in either order", async () => {
    const [one, other] = [edit("One", 0), edit("Other", 0)];
    expect(await titlesAfter([one], [other])).toEqual(await titlesAfter([other], [one]));
  });

  it("gives a write that lost the winner back", async () => {
    const phone = await world.device();
    await phone.push([edit("Later", 0)]);
    const { winners } = await phone.push([edit("Earlier", -1), taskOp(aTask())]);
    expect(winners).toMatchObject([{ kind: "task", record: { id: task.id, title: "Later" } }]);
  });

  it.each([1, 365_000])("lets no stamp that is %i days ahead lock a record", async (days) => {
    expect(await titlesAfter([edit("Fast", days * DAY_MS)], [edit("Sound", 0)])).toEqual(["Sound"]);
  });

  it("keeps a later edit when a fast clock's push is repeated", async () => {
    const fast = edit("Fast", DAY_MS);
    expect(await titlesAfter([fast], [edit("Sound", 0)], [fast])).toEqual(["Sound"]);
  });

  it("replaces a plan whole with a higher planVersion, and never with a lower one", async () => {
    const phone = await world.device();
    const taskId = newId();
    for (const plan of [planOp(newId(), 1), planOp(taskId, 3), planOp(newId(), 2)])
      await phone.push([plan]);
    expect((await phone.pull()).changes).toMatchObject([
      { record: { planVersion: 3, blocks: [{ taskId }] } },
    ]);
  });

  it("keeps the latest of many edits that arrive at once", async () => {
    const phone = await world.device();
    await Promise.all(times(20, (age) => phone.push([edit(`Aged ${age}`, -age)])));
    expect(await phone.tasks()).toMatchObject([{ title: "Aged 0" }]);
  });
}
