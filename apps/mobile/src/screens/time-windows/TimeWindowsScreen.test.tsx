import { blockedRanges, weeklyWindows } from "@hourfern/core/hours";
import { recordsOf } from "@test/support/builders";
import { renderApp } from "@test/support/render-app";
import { pickInField } from "@test/support/system-picker";
import { fireEvent, screen } from "@testing-library/react-native";

const options = { records: recordsOf(), path: "/settings/windows" };

test("a window picked on the phone is refused while it overlaps, and may end at midnight", async () => {
  const device = await renderApp(options);
  fireEvent.press(screen.getByText("Add"));
  fireEvent.press(screen.getByLabelText("Saturday"));
  pickInField("Start", "20:00");
  pickInField("End", "00:00");
  fireEvent.press(screen.getByText("Save"));
  await screen.findByText("Windows may not overlap");
  expect(weeklyWindows(device.state().records)).toHaveLength(12);

  pickInField("Start", "21:00");
  fireEvent.press(screen.getByText("Save"));
  await screen.findByText("Window saved");
  expect(weeklyWindows(device.state().records)).toContainEqual(
    expect.objectContaining({ weekday: 6, start: "21:00", end: "24:00" }),
  );
});

test("a range is blocked, and closing its sheet asks before the label is lost", async () => {
  const device = await renderApp(options);
  fireEvent.press(screen.getByText("Block dates"));
  pickInField("First day", "2027-02-08");
  pickInField("Last day", "2027-02-12");
  fireEvent.changeText(screen.getByLabelText("Label"), "Ski week");
  fireEvent.press(screen.getByLabelText("Close"));
  fireEvent.press(screen.getByText("Keep editing"));
  fireEvent.press(screen.getByText("Save"));

  await screen.findByText("Dates blocked");
  expect(blockedRanges(device.state().records, "2027-01-11")).toMatchObject([
    { first: "2027-02-08", last: "2027-02-12", label: "Ski week" },
  ]);
});
