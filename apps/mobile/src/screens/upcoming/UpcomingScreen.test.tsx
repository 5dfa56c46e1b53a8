import { aTask, recordsOf } from "@test/support/builders";
import { renderApp } from "@test/support/render-app";
import { screen, userEvent } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const records = recordsOf({
  settings: { holidayCountry: "DEU", skipHolidays: true },
  tasks: [
    aTask({ title: "Invoice" }),
    aTask({ title: "Paint", context: "private", durationMin: 240 }),
  ],
});

async function openUpcoming(width: number): Promise<void> {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  await renderApp({ at: "2027-03-25 10:00", records, path: "/upcoming" });
}

it("lists the days on a phone, with their load and their holidays", async () => {
  await openUpcoming(390);
  expect(await screen.findByText("1 h planned · 9 h free")).toBeOnTheScreen();
  expect(screen.getByText("Good Friday")).toBeOnTheScreen();
  expect(screen.getAllByRole("radio")).toHaveLength(14);

  await userEvent.press(screen.getByRole("checkbox", { name: "Done: Invoice" }));
  expect(screen.getByText("10 h free")).toBeOnTheScreen();
});

it("draws the week on a tablet, and a remedy puts an unscheduled task on it", async () => {
  await openUpcoming(1024);
  expect(await screen.findByRole("button", { name: /^Invoice, 10:00/ })).toBeOnTheScreen();
  expect(screen.getByText("Good Friday")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("radio", { name: "Unscheduled · 1" }));
  await userEvent.press(await screen.findByRole("button", { name: "Allow splitting" }));
  expect(await screen.findAllByRole("button", { name: /^Paint, / })).toHaveLength(2);
});
