import { mondayAppointment } from "@test/support/agenda";
import { aTask, instant, recordsOf } from "@test/support/builders";
import { renderApp } from "@test/support/render-app";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";

const report = aTask({
  title: "Report",
  durationMin: 180,
  splittable: true,
  deadline: instant("2027-01-11 13:30"),
});
const records = recordsOf({
  tasks: [report],
  more: [mondayAppointment("Lunch", "12:00", "13:00")],
});

function actOnFirstBlock(actionName: string): void {
  const [row] = screen.getAllByRole("button", { name: /Report/ });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } });
}

it("invites the first task", async () => {
  await renderApp({ records: recordsOf() });
  expect(await screen.findByText("Nothing planned — add a task")).toBeOnTheScreen();
  expect(screen.getByText("10 h free")).toBeOnTheScreen();
});

it("finishes one part with Done, and takes it back from the Done section", async () => {
  const device = await renderApp({ records });
  expect(await screen.findByText("2 h left")).toBeOnTheScreen();
  expect(screen.getByText(/Lunch/)).toBeOnTheScreen();
  expect(screen.getAllByText("At risk")).toHaveLength(2);

  await userEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(screen.getByText("“Report”: Part 1 of 2 done")).toBeOnTheScreen();
  expect(screen.getByText("1 of 2 done")).toBeOnTheScreen();
  expect(device.state().records.task.get(report.id)?.status).toBe("open");

  await userEvent.press(screen.getByRole("button", { expanded: false }));
  await userEvent.press(screen.getByRole("checkbox", { checked: true }));
  expect(screen.getByText(/^0 of \d done$/)).toBeOnTheScreen();
});

it("offers both swipes to a screen reader", async () => {
  const device = await renderApp({ records });
  await screen.findByText("Now");
  actOnFirstBlock("notNow");
  await userEvent.press(screen.getByRole("button", { name: "Next week" }));
  expect(device.state().records.task.get(report.id)?.notBefore).toBe(instant("2027-01-18 00:00"));

  await userEvent.press(screen.getByRole("button", { name: "Undo" }));
  actOnFirstBlock("done");
  expect(await screen.findByText("1 of 1 done")).toBeOnTheScreen();
  expect(device.state().records.task.get(report.id)?.status).toBe("done");
});

it("says why a task at the longest duration gets no more time", async () => {
  await renderApp({
    at: "2027-01-11 09:00",
    records: recordsOf({ tasks: [aTask({ durationMin: 480 })] }),
  });
  await userEvent.press(await screen.findByRole("button", { name: "+15 min" }));
  expect(screen.getByText("A task can take at most 8 h")).toBeOnTheScreen();
  expect(screen.queryByText("Undo")).toBeNull();
});
