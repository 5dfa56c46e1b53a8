import { changeSettings, EMPTY_TASK_DRAFT } from "@hourfern/core/records";
import { addTasks, finishTask, updateTask } from "@hourfern/core/tasks";
import { notifications, startActivity } from "@test/doubles/phone";
import { at, aTask, instant, recordsOf, windowsOn } from "@test/support/builders";
import { openPhoneApp } from "@test/support/phone-app";
import { Platform } from "react-native";

const isAndroid = Platform.OS === "android";
const invoice = aTask({ notBefore: instant("2027-01-11 14:00") });
const records = recordsOf({ tasks: [invoice] });

const pendingTimes = (): number[] =>
  notifications.pending().map(({ trigger }) => trigger.timestamp);

test("a 14:00 block gives a 13:50 trigger with the task's title", async () => {
  await openPhoneApp({ records });
  expect(notifications.pending()).toMatchObject([
    {
      content: { title: "Draft invoice", body: "Starts in 10 min · 14:00–15:00" },
      trigger: {
        type: "date",
        timestamp: Date.parse("2027-01-11T13:50+01:00"),
        channelId: "blocks",
      },
    },
  ]);
  expect([...notifications.state.channels.keys()]).toEqual(isAndroid ? ["blocks", "summary"] : []);
});

test.each([
  ["2027-03-27 20:00", "2027-03-28T13:50+02:00"],
  ["2027-10-30 20:00", "2027-10-31T13:50+01:00"],
])("planned on %s, it is still 13:50 after that night's clock change", async (wall, expected) => {
  const windows = windowsOn([7], "14:00", "16:00", "work");
  await openPhoneApp({ at: wall, records: recordsOf({ windows, tasks: [aTask()] }) });
  expect(pendingTimes()).toEqual([Date.parse(expected)]);
});

test("20 overlapping replans and a restart leave the soonest 60, each once", async () => {
  const tasks = Array.from({ length: 70 }, (_, index) =>
    aTask({ title: `Task ${index}`, durationMin: 30 }),
  );
  const app = await openPhoneApp({ records: recordsOf({ tasks }) });
  for (let index = 0; index < 20; index++) {
    app.engine.edit(
      addTasks([{ ...EMPTY_TASK_DRAFT, title: `Urgent ${index}`, priority: "high" }]),
    );
    // Each replan meets the rescheduling of an earlier one at another point.
    for (let step = 0; step < index * 7; step++) await Promise.resolve();
  }
  await app.settled();
  const restarted = await app.restartAt("2027-01-11 10:01");
  await restarted.settled();

  const { plan, task } = restarted.state().records;
  const expected = plan.blocks
    .map((block) => [task.get(block.taskId)?.title, Date.parse(block.start) - 600_000] as const)
    .filter(([, time]) => time > restarted.clock.now())
    .slice(0, 60);
  expect(expected).toHaveLength(60);
  expect(
    notifications.pending().map(({ content, trigger }) => [content.title, trigger.timestamp]),
  ).toEqual(expected);
});

test("an edit waits for no reminder, and reschedules only the one that it changed", async () => {
  const others = [1, 2, 3].map(() => aTask({ context: "private" }));
  const app = await openPhoneApp({ records: recordsOf({ tasks: [invoice, ...others] }) });
  notifications.state.timesArmed = 0;
  app.engine.edit(updateTask(invoice.id, { title: "Send invoice" }));
  expect(notifications.state.timesArmed).toBe(0);
  await app.settled();
  expect(notifications.state.timesArmed).toBe(1);
  expect(notifications.pending()).toHaveLength(4);
});

test("a new process arms every reminder again, as a force-stop drops the alarms", async () => {
  const app = await openPhoneApp({ records });
  await (await app.restartAt("2027-01-11 11:00")).settled();
  expect(notifications.state.timesArmed).toBe(2);
  expect(notifications.pending()).toHaveLength(1);
});

test("a finished task's reminder is taken off show", async () => {
  const app = await openPhoneApp({ records });
  notifications.deliverDue(at("2027-01-11 13:50"));
  app.engine.edit(finishTask(invoice.id));
  await app.settled();
  expect(notifications.state.onShow.size).toBe(0);
});

test("switching notifications off cancels them all", async () => {
  const app = await openPhoneApp({ records });
  app.engine.edit(changeSettings({ notificationsOn: false }));
  await app.settled();
  expect(notifications.pending()).toEqual([]);
});

test("the morning summary has its own channel and no buttons", async () => {
  const settings = { morningSummary: true };
  await openPhoneApp({
    at: "2027-01-11 07:00",
    records: recordsOf({ settings, tasks: [invoice] }),
  });
  const [summary] = notifications.pending();
  expect(summary?.trigger).toMatchObject({
    timestamp: at("2027-01-11 09:00"),
    channelId: "summary",
  });
  expect(summary?.content.categoryIdentifier).toBeUndefined();
});

test.each([
  ["granted", 1],
  ["denied", 0],
] as const)(
  "nothing prompts by itself, and the user's answer %s is followed",
  async (answer, count) => {
    Object.assign(notifications.state, { permission: "undetermined", answer });
    const { reminders } = await openPhoneApp({ records });
    expect(reminders.store.getState().permission).toBe("undetermined");
    await reminders.requestPermission();
    expect(reminders.store.getState().permission).toBe(answer);
    expect(notifications.pending()).toHaveLength(count);
  },
);

test("a phone describes itself without Firebase", async () => {
  const { services } = await openPhoneApp({ records });
  expect(await services.reminders.registerEndpoint()).toEqual({
    platform: Platform.OS,
    pushToken: isAndroid ? "" : "apns-token",
    endpointRef: "Test phone",
  });
});

test("a channel that was switched off counts as denied, where there are channels", async () => {
  notifications.switchOffChannel("blocks");
  const { reminders } = await openPhoneApp({ records });
  expect(reminders.store.getState().permission).toBe(isAndroid ? "denied" : "granted");
});

test("Android alone leads to the exact alarm setting, and sets its alarms anew afterwards", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  const { reminders } = await openPhoneApp({ records });
  await reminders.allowExactAlarms();
  const request = [
    "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
    { data: "package:app.hourfern" },
  ];
  expect(startActivity.mock.calls).toEqual(isAndroid ? [request] : []);
  expect(notifications.state.timesArmed).toBe(isAndroid ? 2 : 1);
});
