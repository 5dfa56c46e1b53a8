import { expect, test, type Page } from "@playwright/test";

import { aTask, recordsOf } from "../support/builders";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp, openTab } from "./support/app";
import { saveWindow } from "./support/hours";
import { block, blocks } from "./support/plan";

const path = "/settings/windows";

/** Upcoming's headings and blocks from top to bottom, which a recycling list's markup is not. */
function upcomingLines(page: Page): Promise<string[]> {
  const lines = page.getByRole("heading", { level: 2 }).or(blocks(page));
  return lines.evaluateAll((elements: HTMLElement[]) =>
    elements
      .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
      .map(({ innerText }) => innerText.replace(/\n.*/s, "")),
  );
}

test("an overlapping window is refused and nothing is saved", async ({ page }) => {
  await openApp(page, { records: recordsOf(), path });
  await expectAccessible(page);
  await expectNothingClipped(page);

  await page.getByRole("button", { name: "Add", exact: true }).click();
  const sheet = await saveWindow(page, {
    context: "Private",
    days: ["Monday"],
    start: "16:00",
    end: "18:00",
  });
  await expect(sheet.getByRole("alert")).toHaveText("Windows may not overlap");
  await expect(sheet).toContainText("Monday already has a work window at 09:00–17:00");
  await expectAccessible(page);
  await expectNothingClipped(page);

  await page.reload();
  await expect(page.getByRole("button", { name: "Monday" })).toHaveText(["Work 09–17", "18–21"]);
});

test("a changed window moves the plan, and a removed one comes back with Undo", async ({
  page,
}) => {
  await openApp(page, { records: recordsOf({ tasks: [aTask()] }), path });
  const monday = page.getByRole("button", { name: "Monday, Work" });
  await monday.click();
  await saveWindow(page, { start: "13:00", end: "17:00" });

  await monday.click();
  await page.getByRole("button", { name: "Remove" }).click();
  await expect(monday).toBeHidden();
  await page.getByRole("button", { name: "Undo" }).click();

  await openTab(page, "Today");
  await expect(block(page, "Draft invoice")).toContainText("13:00–14:00");
});

test("a night shift is split at midnight, and a task runs across it", async ({ page }) => {
  const tasks = [aTask({ title: "Ward round", durationMin: 240 })];
  await openApp(page, { records: recordsOf({ windows: [], tasks }), path });
  await page.getByRole("button", { name: "Add", exact: true }).click();
  const sheet = await saveWindow(page, { days: ["Monday"], start: "22:00", end: "06:00" });
  await expect(sheet.getByRole("alert")).toHaveText("End must be after start");
  await sheet.getByRole("button", { name: "Split at midnight" }).click();

  await expect(page.getByRole("button", { name: "Monday, Work, 22:00–24:00" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Tuesday, Work, 00:00–06:00" })).toBeVisible();
  await openTab(page, "Today");
  await expect(block(page, "Ward round")).toContainText("22:00–02:00");
});

test("a state's holiday takes the day's work away and leaves its private time", async ({
  page,
}) => {
  const tasks = [aTask(), aTask({ title: "Fix the bike", context: "private" })];
  await openApp(page, { at: "2027-01-05 22:00", records: recordsOf({ tasks }), path });
  await page.getByRole("switch", { name: "Treat public holidays as non-work days" }).click();
  await page.getByRole("button", { name: "Country" }).click();
  await page.getByRole("searchbox").fill("germ bav");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Germany · Bavaria" }).click();

  await openTab(page, "Upcoming");
  await expect(page.getByText("Epiphany")).toBeVisible();
  await expect
    .poll(async () => (await upcomingLines(page)).join(", "))
    .toMatch(/Tomorrow, Fix the bike, Thu,? 7 Jan, Draft invoice/);
});

test("work waits until a blocked range is over", async ({ page }) => {
  await openApp(page, { at: "2027-01-11 22:00", records: recordsOf({ tasks: [aTask()] }), path });
  await page.getByRole("button", { name: "Block dates" }).click();
  await page.getByLabel("First day").fill("2027-01-12");
  await page.getByLabel("Last day").fill("2027-01-13");
  await page.getByLabel("Label").fill("Ski trip");

  await page.keyboard.press("Escape");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Ski trip" })).toContainText("12–13 Jan");

  await openTab(page, "Upcoming");
  await expect
    .poll(async () => (await upcomingLines(page)).join(", "))
    .toMatch(/13 Jan, Thu,? 14 Jan, Draft invoice/);
});
