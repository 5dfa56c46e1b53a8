import { viewAt } from "@test/support/agenda";
import { aTask, recordsOf } from "@test/support/builders";
import { renderApp } from "@test/support/render-app";
import { screen, userEvent } from "@testing-library/react-native";

it("charts seven days, shows slipping tasks a few at a time and archives one", async () => {
  const tasks = ["A", "B", "C", "D"].map((title) => aTask({ title }));
  const thursday = viewAt(recordsOf({ tasks }), "2027-01-07 09:00");
  const { records } = viewAt(thursday.records, "2027-01-08 09:00");
  const device = await renderApp({ records, path: "/review" });
  expect(await screen.findAllByRole("img", { name: /done of/ })).toHaveLength(7);
  expect(screen.getAllByRole("img", { name: /0 min done of 4 h planned/ })).toHaveLength(3);

  await userEvent.press(screen.getByRole("button", { name: "Show 1 more" }));
  await userEvent.press(screen.getByRole("button", { name: "Archive D" }));
  expect(device.state().records.task.get(tasks[3].id)?.status).toBe("archived");
  expect(screen.getByText("“D” archived")).toBeOnTheScreen();
});
