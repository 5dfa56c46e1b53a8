import { finishTask } from "@hourfern/core/tasks";
import { launcher, notifications } from "@test/doubles/phone";
import { aTask, instant, recordsOf } from "@test/support/builders";
import { openPhoneApp } from "@test/support/phone-app";

import { palettes } from "@/theme";

const report = aTask({ title: "Report", importance: 5 });
const printer = aTask({ title: "Printer" });
const records = recordsOf({
  tasks: [
    report,
    printer,
    aTask({ title: "Dentist", context: "private" }),
    aTask({ title: "Slides", notBefore: instant("2027-01-12 00:00") }),
  ],
});

const read = (size: "small" | "medium"): string => launcher.textsOf(size).join(" | ");

test("the small widget shows the next task, and the medium one three", async () => {
  await openPhoneApp({ records });
  expect(read("small")).toBe("Next | Report | 10:00–11:00 | Work");
  expect(read("medium")).toBe(
    "Today | 3 left | Report | 10:00 | Work | Printer | 11:00 | Work | Dentist | 18:00 | Private",
  );
});

test("completing a task in the app updates the widgets", async () => {
  const app = await openPhoneApp({ records });
  app.engine.edit(finishTask(report.id));
  await app.settled();
  expect(read("small")).toBe("Next | Printer | 10:00–11:00 | Work");
  expect(read("medium")).toBe(
    "Today | 2 left | Printer | 10:00 | Work | Dentist | 18:00 | Private",
  );
});

test("clearing the data leaves both widgets all clear", async () => {
  const app = await openPhoneApp({ records });
  app.engine.clear();
  await app.settled();
  expect([read("small"), read("medium")]).toEqual(["All clear", "Today | All clear"]);
});

test("the next morning they show that day's tasks, from the snapshot alone", async () => {
  const morning = await (await openPhoneApp({ records })).restartAt("2027-01-12 07:00");
  await launcher.update("small");
  await launcher.update("medium");
  expect(read("small")).toBe("Next | Slides | 09:00–10:00 | Work");
  expect(read("medium")).toBe("Today | 1 left | Slides | 09:00 | Work");
  expect(morning.state().status).toBe("loading");
});

test("a tick finishes the task and ends its reminder without opening the app", async () => {
  const closed = await (await openPhoneApp({ records })).restartAt("2027-01-11 10:20");
  await launcher.click("medium", launcher.control("medium", "Mark Printer done"));

  expect(read("medium")).toBe("Today | 2 left | Report | 10:00 | Work | Dentist | 18:00 | Private");
  expect(notifications.pending().map(({ content }) => content.title)).toEqual([
    "Dentist",
    "Slides",
  ]);
  const reopened = await closed.restartAt("2027-01-11 10:30");
  await reopened.settled();
  expect(reopened.state().records.task.get(printer.id)?.status).toBe("done");
});

test("a tap opens Today, and the plus opens the editor", async () => {
  await openPhoneApp({ records });
  const link = (uri: string): object => ({ clickAction: "OPEN_URI", clickActionData: { uri } });
  expect(launcher.drawingOf("small").light.props).toMatchObject(link("hourfern:///"));
  expect(launcher.drawingOf("medium").light.props).toMatchObject(link("hourfern:///"));
  expect(launcher.control("medium", "Add a task")).toMatchObject(link("hourfern:///editor"));
});

test("each widget comes in light and dark, and with its text for a screen reader", async () => {
  await openPhoneApp({ records });
  const { light, dark } = launcher.drawingOf("small");
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual([
    palettes.light.card,
    palettes.dark.card,
  ]);
  expect(light.props.accessibilityLabel).toBe("Next: Report, 10:00–11:00, work");
});
