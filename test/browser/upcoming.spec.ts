import { expect, test } from "@playwright/test";
import { mondayAppointment } from "@test/support/agenda";
import { aTask, recordsOf } from "@test/support/builders";

import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp, TABLET } from "./support/app";
import { block, toast } from "./support/plan";

const records = recordsOf({
  tasks: [
    aTask({ title: "Invoice", importance: 5 }),
    aTask({ title: "Stamp", durationMin: 5 }),
    aTask({ title: "Workshop", durationMin: 480 }),
    aTask({ title: "Paint the hallway", context: "private", durationMin: 240 }),
  ],
  more: [mondayAppointment("Lunch", "12:00", "13:00")],
});

test("an unscheduled task gives its reason, and one tap finds it room", async ({ page }) => {
  await openApp(page, { records });
  await page.getByRole("button", { name: "1 task found no room" }).click();
  await expect(
    page.getByText(/No matching time window.*longest private window is 3 h/),
  ).toBeInViewport();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Allow splitting" }).click();
  await expect(toast(page, "“Paint the hallway” moved to today, 18:00")).toBeVisible();
  await expect(page.getByText("Unscheduled")).toHaveCount(0);
  await page.getByRole("radio", { name: "11 January" }).click();
  await expect(block(page, "Paint the hallway")).toHaveText([/18:00–21:00/, /18:00–19:00/]);
  await expectNothingClipped(page);
});

test("the date strip leads through a fortnight that leaves 900 tasks unscheduled", async ({
  page,
}) => {
  const tasks = Array.from({ length: 979 }, (_, index) => aTask({ title: `Task ${index}` }));
  await openApp(page, { records: recordsOf({ tasks }), path: "/upcoming" });
  const friday = page.getByRole("radio", { name: "22 January, 8 h planned · 3 h free" });
  await friday.click();
  await expect(page.getByRole("heading", { name: /Fri,? 22 Jan/ })).toBeInViewport();
  await expect(friday).toBeChecked();

  await page.getByRole("button", { name: "Unscheduled · 900" }).click();
  await expect(page.getByRole("heading", { name: "Unscheduled" })).toBeInViewport();

  const cards = page.getByText("Horizon full.");
  await page.getByRole("button", { name: "Horizon full." }).first().click();
  await expect(page.getByRole("button", { name: "Mark done" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).hover();
  expect(await cards.count()).toBeLessThan(30);
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Unscheduled" })).toBeInViewport();
});

test("a wide screen draws the week, and opens a task beside it", async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openApp(page, { records, path: "/upcoming" });
  const monday = page.getByRole("group", { name: "11 January" });
  await expect(monday.getByRole("img", { name: "Lunch, 12:00–13:00" })).toBeVisible();
  await expect(monday.getByRole("img", { name: "Now, 10:00" })).toBeVisible();
  const short = await monday.getByRole("button", { name: "Stamp, 11:00–11:05" }).boundingBox();
  expect(short?.height).toBeGreaterThanOrEqual(44);

  await page
    .getByRole("group", { name: "12 January" })
    .getByRole("button", { name: "Workshop" })
    .click();
  await expect(page.getByRole("heading", { name: "Workshop" })).toBeVisible();
  await expect(monday).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "18–24 Jan" }).click();
  await expect(page.getByRole("group", { name: "24 January" })).toBeVisible();
  await page.getByRole("radio", { name: "Unscheduled · 1" }).click();
  await page.getByRole("button", { name: "Allow splitting" }).click();
  await expect(monday.getByRole("button", { name: "Paint the hallway" })).toBeVisible();
});
