import { expect, test } from "@playwright/test";

import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp, openTab } from "./support/app";
import { saveWindow } from "./support/hours";

test("the first launch sets up the zone and the hours in three steps, once", async ({ page }) => {
  await openApp(page, { path: "/upcoming" });
  await expect(page.getByRole("button", { name: "Time zone" })).toContainText("Europe/Berlin");
  await expectAccessible(page);
  await expectNothingClipped(page);
  await page.getByRole("button", { name: "Continue" }).click();

  await page.getByRole("button", { name: "09:00–17:00 Mon–Fri" }).click();
  await saveWindow(page, { days: ["Friday"], start: "08:00", end: "16:00" });
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByRole("button", { name: "18:00–21:00 Mon–Sun" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await expectAccessible(page);
  await expectNothingClipped(page);
  await page.getByRole("button", { name: "Start planning" }).click();
  await expect(page.getByText("Nothing planned — add a task")).toBeVisible();

  await openTab(page, "Settings");
  await page.reload();
  await page.getByRole("button", { name: "Time windows" }).click();
  await expect(page.getByRole("button", { name: "08:00–16:00 Mon–Thu" })).toBeVisible();
  await expect(page.getByText("a week")).toHaveText(["32 h a week", "21 h a week"]);
});
