import { changeSettings, EMPTY_TASK_DRAFT, InputError, live } from "@hourfern/core/records";
import { addTasks, deleteTask, finishTask, releaseBlock, updateTask } from "@hourfern/core/tasks";
import { aTask, at, instant, recordsOf } from "@test/support/builders";
import { openDevice, type Device } from "@test/support/device";

const blocksOf = (device: Device) => device.state().records.plan.blocks;

test("a refused edit changes nothing", async () => {
  const device = await openDevice({ records: recordsOf() });
  const before = device.state();
  expect(() => device.engine.edit(addTasks([EMPTY_TASK_DRAFT]))).toThrow(InputError);
  expect(device.state()).toBe(before);
});

test("the plan rolls over at midnight while the app is open", async () => {
  const task = aTask();
  const device = await openDevice({ records: recordsOf({ tasks: [task] }) });
  device.doubles.clock.set(at("2027-01-12 00:00"));
  expect(device.state().records.task.get(task.id)?.rescheduleCount).toBe(1);
  expect(blocksOf(device)).toMatchObject([{ start: instant("2027-01-12 09:00") }]);
});

test("the first plan after a start already knows the holidays", async () => {
  const settings = { holidayCountry: "DEU", holidayRegion: "BY", skipHolidays: true };
  const records = recordsOf({ settings, tasks: [aTask()] });
  const device = await openDevice({ at: "2027-01-06 08:00", records });
  expect(blocksOf(device)).toMatchObject([{ date: "2027-01-07" }]);

  device.engine.edit(changeSettings({ holidayRegion: "BE" }));
  await device.engine.saved();
  expect(blocksOf(device)).toMatchObject([{ date: "2027-01-06" }]);
});

test("Undo puts a running block back where it was", async () => {
  const device = await openDevice({ records: recordsOf({ tasks: [aTask(), aTask()] }) });
  const times = () => blocksOf(device).map(({ taskId, start }) => [taskId, start]);
  const before = times();
  device.doubles.clock.set(at("2027-01-11 10:20"));

  device.engine.edit(releaseBlock(blocksOf(device)[0]?.id ?? "")).undo();

  expect(times()).toEqual(before);
  expect(live(device.state().records.planBlock)).toEqual([]);
});

test("Undo takes back only what its edit changed", async () => {
  const task = aTask();
  const device = await openDevice({ records: recordsOf({ tasks: [task] }) });
  const { undo } = device.engine.edit(finishTask(task.id));
  device.engine.edit(updateTask(task.id, { title: "Renamed" }));
  undo();
  expect(device.state().records.task.get(task.id)).toMatchObject({
    title: "Renamed",
    status: "open",
  });
  expect(blocksOf(device)).toHaveLength(1);
});

test("Undo brings a deleted record back under a new id, since a synced deletion is final", async () => {
  const task = aTask();
  const device = await openDevice({ records: recordsOf({ tasks: [task] }) });
  device.engine.edit(deleteTask(task.id)).undo();
  expect(device.state().records.task.get(task.id)?.deleted).toBe(true);
  expect(live(device.state().records.task)).toMatchObject([{ title: task.title }]);
});
