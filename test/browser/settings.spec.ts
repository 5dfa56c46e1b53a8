import { expect, test } from "@playwright/test";

import { aTask, recordsOf } from "../support/builders";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp, openTab } from "./support/app";
import { block, blocks, centreOf } from "./support/plan";

test("a change of zone keeps the windows' hours and replans", async ({ page }) => {
  const records = recordsOf({ settings: { timeZone: "Asia/Tokyo" }, tasks: [aTask()] });
  await openApp(page, { records, path: "/settings" });
  const offer = page.getByText("This device is on Berlin time");
  const zone = page.getByRole("button", { name: "Time zone" });
  await expect(offer).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);

  await zone.click();
  await page.getByRole("searchbox").fill("new york");
  await page.getByRole("button", { name: "New York" }).click();
  await expect(zone).toContainText("America/New York");

  await openTab(page, "Today");
  await page.reload();
  await expect(block(page, "Draft invoice")).toContainText("09:00–10:00");
  await expect(offer).toBeHidden();
});

test("a break and a daily limit give the day breathing room", async ({ page }) => {
  const tasks = [5, 4, 3].map((importance) => aTask({ title: `Job ${importance}`, importance }));
  await openApp(page, {
    at: "2027-01-11 07:00",
    records: recordsOf({ tasks }),
    path: "/settings/planning",
  });
  const choose = (setting: string, name: string): Promise<void> =>
    page
      .getByRole("radiogroup", { name: setting })
      .getByRole("radio", { name, exact: true })
      .click();
  await choose("Break between tasks", "10 min");
  await page.keyboard.press("ArrowRight");
  await choose("Daily work limit", "2 h");
  await expectAccessible(page);
  await expectNothingClipped(page);

  await openTab(page, "Today");
  await expect(blocks(page)).toContainText(["09:00–10:00", "10:15–11:15"]);
  await expect(blocks(page)).toHaveCount(2);
});

test("About gives the version and credits the holiday data", async ({ page }) => {
  await openApp(page, { records: recordsOf(), path: "/settings/about" });
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText(/date-holidays.*CC BY-SA 4\.0/)).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveTitle("Settings · Hourfern");
});

test("a tap beside a sheet closes it without pressing what lies behind", async ({ page }) => {
  await openApp(page, { records: recordsOf(), path: "/settings/windows" });
  const { x, y } = await centreOf(page.getByRole("button", { name: "Monday, Work" }));
  await page.getByRole("button", { name: "Add", exact: true }).click();
  await expect(page.getByRole("heading", { name: "New window" })).toBeVisible();
  await page.touchscreen.tap(x, y);
  await openTab(page, "Today");
  await expect(page.getByRole("dialog")).toBeHidden();
});
