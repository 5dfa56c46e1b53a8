import { weeklyWindows } from "@hourfern/core/hours";
import { renderApp } from "@test/support/render-app";
import { fireEvent, screen } from "@testing-library/react-native";

test("nothing is stored before the last step, which leads to an empty Today", async () => {
  const device = await renderApp();
  fireEvent.press(screen.getByText("Europe/Berlin"));
  fireEvent.changeText(screen.getByLabelText("Search by city or country"), "são paulo");
  fireEvent.press(await screen.findByText("Sao Paulo"));
  fireEvent.press(screen.getByText("Continue"));
  fireEvent.press(screen.getByText("Continue"));
  expect(device.state().outbox.size).toBe(0);

  fireEvent.press(screen.getByText("Start planning"));
  await screen.findByText("Nothing planned — add a task");
  const { records } = device.state();
  expect(records.settings).toMatchObject({ onboarded: true, timeZone: "America/Sao_Paulo" });
  expect(weeklyWindows(records)).toHaveLength(12);
  expect(screen.queryByText("This device is on Berlin time")).toBeNull();
});
