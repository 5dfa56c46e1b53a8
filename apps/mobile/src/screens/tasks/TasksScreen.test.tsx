import { aTask, recordsOf } from "@test/support/builders";
import { renderApp } from "@test/support/render-app";
import { on } from "@test/support/repeats";
import { fireEvent, screen } from "expo-router/testing-library";

describe("the Tasks tab", () => {
  it("finds a task, whose details show its missed block, and finishes and reopens it", async () => {
    const task = aTask({ title: "Write résumé" });
    const records = on("01-08", recordsOf({ tasks: [task, aTask()] }));
    const device = await renderApp({ records, path: "/tasks" });
    const status = (): string | undefined => device.state().records.task.get(task.id)?.status;

    fireEvent.changeText(screen.getByLabelText("Search tasks"), "RESUME");
    expect(screen.queryByText("Draft invoice")).toBeNull();
    fireEvent.press(await screen.findByText("Write résumé"));
    expect(screen.getByText("Missed")).toBeOnTheScreen();
    expect(screen.getByText("Rescheduled once")).toBeOnTheScreen();

    fireEvent.press(screen.getByRole("button", { name: "Mark done" }));
    expect(status()).toBe("done");
    fireEvent.press(screen.getByRole("button", { name: "Reopen" }));
    expect(status()).toBe("open");
  });
});
