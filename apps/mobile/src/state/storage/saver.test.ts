import { EMPTY_TASK_DRAFT, live } from "@hourfern/core/records";
import { addTasks, finishTask, updateTask } from "@hourfern/core/tasks";
import { aTask, recordsOf } from "@test/support/builders";
import { createDevice, openDevice, type Device } from "@test/support/device";

const add = ({ engine }: Device, title: string) =>
  engine.edit(addTasks([{ ...EMPTY_TASK_DRAFT, title }]));
const titlesOn = (device: Device) =>
  live(device.state().records.task)
    .map(({ title }) => title)
    .sort();
const onSameStorage = ({ services: { storage } }: Device) => openDevice({ services: { storage } });
const withOneTask = { records: recordsOf({ tasks: [aTask({ title: "Kept" })] }) };

test("what was saved is there after a restart, and a start that changes nothing writes nothing", async () => {
  const device = await openDevice(withOneTask);
  add(device, "New");
  await device.engine.saved();
  const write = jest.spyOn(device.doubles.storage, "write");

  const restarted = await onSameStorage(device);
  await restarted.engine.saved();

  expect(restarted.state().records).toEqual(device.state().records);
  expect(write).not.toHaveBeenCalled();
});

test("saving a task writes as little with 10,000 stored as with 40", async () => {
  async function charactersWritten(count: number): Promise<number> {
    const tasks = Array.from({ length: count }, () => aTask({ status: "archived" }));
    const device = await openDevice({ records: recordsOf({ tasks }) });
    await device.engine.saved();
    const write = jest.spyOn(device.doubles.storage, "write");
    device.engine.edit(updateTask(tasks[0]?.id ?? "", { title: "Renamed" }));
    await device.engine.saved();
    return write.mock.calls.flatMap(([entries]) => [...entries.values()]).join("").length;
  }
  const [few, many] = [await charactersWritten(40), await charactersWritten(10_000)];
  expect(few).toBeGreaterThan(0);
  expect(many / few).toBeCloseTo(1);
});

test("a failed read saves nothing, and trying again opens everything", async () => {
  const device = await createDevice(withOneTask);
  const stored = new Map(device.doubles.storage.values);
  device.doubles.storage.failing.reads = true;
  await device.engine.open();
  expect(device.state().status).toBe("unreadable");
  expect(() => add(device, "New")).toThrow();
  expect(device.doubles.storage.values).toEqual(stored);

  device.doubles.storage.failing.reads = false;
  await device.engine.open();
  expect(titlesOn(device)).toEqual(["Kept"]);
});

test("a read that silently leaves a page out counts as failed", async () => {
  const device = await createDevice(withOneTask);
  device.doubles.storage.values.delete("task#0");
  await device.engine.open();
  expect(device.state().status).toBe("unreadable");
});

test("a failed write is shown, and its change is saved with the next", async () => {
  const device = await openDevice(withOneTask);
  device.doubles.storage.failing.writes = true;
  add(device, "First");
  await expect(device.engine.saved()).rejects.toThrow();
  expect(device.state().saveFailed).toBe(true);

  device.doubles.storage.failing.writes = false;
  add(device, "Second");
  await device.engine.saved();
  expect(device.state().saveFailed).toBe(false);
  expect(titlesOn(await onSameStorage(device))).toEqual(["First", "Kept", "Second"]);
});

test("data from a newer version is left alone, also by a tab that is already open", async () => {
  const device = await openDevice(withOneTask);
  await device.engine.saved();
  const { values } = device.doubles.storage;
  values.set("head", JSON.stringify({ version: 99 }));
  const stored = new Map(values);

  add(device, "New");
  await expect(device.engine.saved()).rejects.toThrow();

  expect([device.state().status, (await onSameStorage(device)).state().status]).toEqual([
    "newer",
    "newer",
  ]);
  expect(values).toEqual(stored);
});

test("two writers on one storage keep each other's changes, even to one task", async () => {
  const task = aTask({ title: "Shared" });
  const first = await openDevice({ records: recordsOf({ tasks: [task] }) });
  const second = await onSameStorage(first);

  add(first, "First");
  first.engine.edit(finishTask(task.id));
  const [added] = add(second, "Second").changes;
  second.engine.edit(updateTask(task.id, { title: "Renamed" }));
  await Promise.all([first.engine.saved(), second.engine.saved()]);
  await first.engine.refresh();

  expect(titlesOn(first)).toEqual(["First", "Renamed", "Second"]);
  expect(first.state().records.task.get(task.id)?.status).toBe("done");
  expect(live(first.state().records.task)).toContainEqual(added?.record);
});

test("clearing leaves none of the user's text in storage", async () => {
  const device = await openDevice(withOneTask);
  device.engine.clear();
  await device.engine.saved();
  expect([...device.doubles.storage.values.values()].join()).not.toContain("Kept");
  expect((await onSameStorage(device)).state().records.settings.onboarded).toBe(false);
});
