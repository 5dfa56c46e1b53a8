import { live } from "@hourfern/core/records";
import { deleteTask, updateTask } from "@hourfern/core/tasks";
import { aTask, instant, recordsOf } from "@test/support/builders";
import { renderApp } from "@test/support/render-app";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

const press = (name: string | RegExp): Promise<void> =>
  act(() => Promise.resolve(fireEvent.press(screen.getByRole("button", { name }))));
const typeTitle = (text: string): void =>
  fireEvent.changeText(screen.getByLabelText("Title"), text);

describe("the task editor", () => {
  it("needs a title, and saves one line once however often the return key is hit", async () => {
    const device = await renderApp({ records: recordsOf(), path: "/editor" });
    await press("Save");
    expect(screen.getByText("Title is required")).toBeOnTheScreen();

    typeTitle("Draft invoice 45 min by Fri 3pm !high");
    expect(await screen.findByText(/^Will be planned today, 10:00/)).toBeOnTheScreen();
    fireEvent(screen.getByLabelText("Title"), "submitEditing");
    await press("Save");
    expect(live(device.state().records.task)).toMatchObject([
      {
        title: "Draft invoice",
        durationMin: 45,
        priority: "high",
        deadline: instant("2027-01-15 15:00"),
      },
    ]);
    expect(screen).toHavePathname("/");
  });

  it("asks before Back drops typed text", async () => {
    await renderApp({ records: recordsOf(), path: "/editor" });
    typeTitle("Half a thought");
    act(() => router.back());
    await press("Keep editing");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Half a thought");
    act(() => router.back());
    await press("Discard");
    expect(screen).toHavePathname("/");
  });

  it("keeps a change that arrived while it was open", async () => {
    const task = aTask();
    const device = await renderApp({
      records: recordsOf({ tasks: [task] }),
      path: `/editor?id=${task.id}`,
    });
    typeTitle("Send invoice in 30 min");
    act(() => void device.engine.edit(updateTask(task.id, { priority: "high" })));
    await press("Save");
    expect(device.state().records.task.get(task.id)).toMatchObject({
      title: "Send invoice in 30 min",
      priority: "high",
      durationMin: 60,
    });
  });

  it("keeps the typed text when the task was deleted elsewhere", async () => {
    const task = aTask();
    const device = await renderApp({
      records: recordsOf({ tasks: [task] }),
      path: `/editor?id=${task.id}`,
    });
    typeTitle("Send invoice");
    act(() => void device.engine.edit(deleteTask(task.id)));
    await press("Save");
    expect(screen.getByText("This task has been deleted")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Send invoice");
  });
});
