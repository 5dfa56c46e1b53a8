import { updateTask } from "@hourfern/core/tasks";
import { notifications, tasks } from "@test/doubles/phone";
import { at, aTask, instant, recordsOf } from "@test/support/builders";
import { openPhoneApp, type PhoneApp } from "@test/support/phone-app";
import { BackgroundTaskResult } from "expo-background-task";

const invoice = aTask({ notBefore: instant("2027-01-11 14:00") });
const records = recordsOf({ tasks: [invoice] });

async function storedTask(app: PhoneApp, wall: string): Promise<unknown> {
  const next = await app.restartAt(wall);
  await next.engine.open();
  return next.state().records.task.get(invoice.id);
}

test("the background refresh after midnight rolls over, replans and rewrites the reminders", async () => {
  const monday = await openPhoneApp({ records });
  notifications.deliverDue(at("2027-01-11 13:50"));
  const night = await monday.restartAt("2027-01-12 03:00");

  expect(await tasks.runRefresh()).toBe(BackgroundTaskResult.Success);

  expect([...night.state().records.planBlock.values()]).toMatchObject([{ state: "missed" }]);
  expect(notifications.pending()).toMatchObject([
    { trigger: { timestamp: at("2027-01-12 08:50") } },
  ]);
  expect(notifications.state.onShow.size).toBe(0);
  // Read back as of Monday, so that only what the task saved can show a reschedule.
  expect(await storedTask(night, "2027-01-11 12:00")).toMatchObject({ rescheduleCount: 1 });
});

test("a headless run and the open app don't overwrite each other", async () => {
  const open = await openPhoneApp({ records });
  await open.restartAt("2027-01-12 03:00");

  const run = tasks.runRefresh();
  open.engine.edit(updateTask(invoice.id, { title: "Send invoice" }));
  await run;
  open.engine.edit(updateTask(invoice.id, { notes: "By post" }));
  await open.engine.saved();

  expect(await storedTask(open, "2027-01-11 12:00")).toMatchObject({
    title: "Send invoice",
    notes: "By post",
    rescheduleCount: 1,
  });
});

test("a run that can't read the stored data fails and leaves the reminders alone", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const app = await openPhoneApp({ records });
  app.doubles.storage.failing.reads = true;
  await app.restartAt("2027-01-11 11:00");

  expect(await tasks.runRefresh()).toBe(BackgroundTaskResult.Failed);
  expect(notifications.pending()).toHaveLength(1);
  expect(warn).toHaveBeenCalledWith("The background refresh failed", expect.any(Error));
});
