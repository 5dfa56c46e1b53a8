import { replan } from "@hourfern/core/planner";
import { changeSettings } from "@hourfern/core/records";
import { updateTask } from "@hourfern/core/tasks";
import { createMemoryStorage } from "@test/doubles/storage";
import { aTask, momentAt, MONDAY_10, recordsOf } from "@test/support/builders";
import { renderApp } from "@test/support/render-app";
import { storedValuesOf } from "@test/support/stored-values";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const task = aTask({ title: "Fix the bike", context: "private" });
const records = recordsOf({ tasks: [task] });

function resizeTo(width: number, height: number): void {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

beforeEach(() => resizeTo(390, 844));

test("storage that can't be read is tried again, and never taken for a first launch", async () => {
  const storage = createMemoryStorage(await storedValuesOf(records));
  storage.failing.reads = true;
  await renderApp({ services: { storage } });
  expect(screen.getByText("Your plan could not be opened")).toBeOnTheScreen();

  storage.failing.reads = false;
  fireEvent.press(screen.getByText("Try again"));
  expect(await screen.findByText("Fix the bike")).toBeOnTheScreen();
});

test("a start that leaves the plan unchanged still schedules its reminders", async () => {
  const device = await renderApp({ records: replan(records, momentAt(MONDAY_10)).records });

  await waitFor(() =>
    expect(device.doubles.reminders.pending).toMatchObject([{ title: task.title }]),
  );
});

test("data from a newer version asks for an update", async () => {
  const { engine } = await renderApp({ records });
  act(() => engine.store.setState({ status: "newer" }));
  expect(screen.getByText("Update Hourfern to open your plan")).toBeOnTheScreen();
});

test("a failed save is shown until it has been repeated", async () => {
  const { engine, doubles } = await renderApp({ records });
  doubles.storage.failing.writes = true;
  act(() => void engine.edit(changeSettings({ breakMin: 5 })));
  await screen.findByText("Your latest changes are not saved");

  doubles.storage.failing.writes = false;
  fireEvent.press(screen.getByText("Try again"));
  await screen.findByText("Everything is saved");
  expect(screen.queryByText("Your latest changes are not saved")).toBeNull();
});

test("a screen that fails gives way to a message, and can be tried again", async () => {
  const { engine, state } = await renderApp({ records });
  const { outlook } = state();
  const reactsReport = jest.spyOn(console, "error").mockImplementation();
  act(() => engine.store.setState({ outlook: { ...outlook, days: [] } }));
  reactsReport.mockRestore();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  engine.store.setState({ outlook });
  fireEvent.press(screen.getByText("Try again"));
  expect(await screen.findByText("Fix the bike")).toBeOnTheScreen();
});

test("each new zone on a journey is offered once", async () => {
  const { doubles, state } = await renderApp({ records });
  const landIn = (zone: string): Promise<void> =>
    act(() => {
      doubles.clock.zone = zone;
      return Promise.resolve(doubles.lifecycle.resume());
    });

  await landIn("Asia/Dubai");
  fireEvent.press(screen.getByText("Keep Berlin"));
  await landIn("Asia/Dubai");
  expect(screen.queryByText("Keep Berlin")).toBeNull();

  await landIn("Asia/Tokyo");
  fireEvent.press(screen.getByText("Switch to Tokyo"));
  expect(state().records.settings.timeZone).toBe("Asia/Tokyo");
});

test("a tab shows what changed while it was out of sight", async () => {
  const { engine } = await renderApp({ records });
  fireEvent.press(screen.getByRole("tab", { name: "Settings" }));
  act(() => void engine.edit(updateTask(task.id, { title: "Sell the bike" })));
  fireEvent.press(screen.getByRole("tab", { name: "Today" }));
  expect(screen.getByText("Sell the bike")).toBeOnTheScreen();
});

test("a tablet on its side shows a task beside the list", async () => {
  resizeTo(1194, 834);
  await renderApp({ records });
  fireEvent.press(screen.getByText("Fix the bike"));
  expect(within(screen.getByLabelText("Task details")).getByText("Mark done")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();
});

test("turning the device keeps what was typed into a modal screen", async () => {
  await renderApp({ records, path: "/sign-in" });
  fireEvent.changeText(screen.getByLabelText("Email"), "me@example.com");
  act(() => resizeTo(844, 390));
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("me@example.com");
});
