import { finishTask, reopenTask } from "@hourfern/core/tasks";
import { widgetContentAt, widgetSnapshotSchema, type WidgetTask } from "@hourfern/core/widgets";
import { appGroup, tasks } from "@test/doubles/phone";
import { at, aTask, instant, MONDAY_10, recordsOf } from "@test/support/builders";
import { openPhoneApp } from "@test/support/phone-app";
import { waitFor } from "@testing-library/react-native";

const report = aTask({ title: "Report", importance: 5 });
const records = recordsOf({
  tasks: [report, aTask({ title: "Printer" }), aTask({ title: "Dentist", context: "private" })],
});
const TICKED = "2027-01-11 10:40";

const shownAt = (wall: string): WidgetTask[] =>
  widgetContentAt(widgetSnapshotSchema.parse(appGroup.read("snapshot")), at(wall)).tasks;

const titlesAt = (wall: string): string[] => shownAt(wall).map(({ title }) => title);

/** Writes what TickIntent.swift does. */
function tickFirstTask(): void {
  appGroup.write("ticks", [{ serial: 1, block: shownAt(TICKED)[0]?.block, at: at(TICKED) }]);
}

test("the widget is given today's three tasks, and completing one updates it", async () => {
  const app = await openPhoneApp({ records });
  expect(titlesAt(MONDAY_10)).toEqual(["Report", "Printer", "Dentist"]);
  app.engine.edit(finishTask(report.id));
  await app.settled();
  expect(titlesAt(MONDAY_10)).toEqual(["Printer", "Dentist"]);
  expect(appGroup.reloadWidget).toHaveBeenCalledTimes(2);
});

test("a background run that changes nothing spends none of the widget's reloads", async () => {
  await (await openPhoneApp({ records })).restartAt("2027-01-11 10:15");
  await tasks.runRefresh();
  expect(appGroup.reloadWidget).toHaveBeenCalledTimes(1);
});

test("a tick on the widget is taken in on resume, and only once", async () => {
  const app = await openPhoneApp({ records });
  const status = (): string | undefined => app.state().records.task.get(report.id)?.status;
  tickFirstTask();
  app.clock.set(at("2027-01-11 10:45"));
  app.doubles.lifecycle.resume();
  await waitFor(() => expect(appGroup.read("lastTakenTick")).toBe(1));
  expect(status()).toBe("done");

  app.engine.edit(reopenTask(report.id));
  await app.settled();
  expect(status()).toBe("open");
});

test("a task ticked on Monday is not planned again by Tuesday's background run", async () => {
  const monday = await openPhoneApp({ records });
  tickFirstTask();
  const night = await monday.restartAt("2027-01-12 03:00");
  await tasks.runRefresh();
  expect(night.state().records.task.get(report.id)).toMatchObject({
    completedAt: instant(TICKED),
    rescheduleCount: 0,
  });
  expect(titlesAt("2027-01-12 07:00")).toEqual(["Printer", "Dentist"]);
});

test("a tick stays with the widget until the app has saved it", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await openPhoneApp({ records });
  tickFirstTask();
  app.doubles.storage.failing.writes = true;
  await app.settled();
  expect(appGroup.read("lastTakenTick")).toBeNull();

  app.doubles.storage.failing.writes = false;
  const restarted = await app.restartAt("2027-01-11 10:50");
  await restarted.settled();
  expect(restarted.state().records.task.get(report.id)?.status).toBe("done");
});
