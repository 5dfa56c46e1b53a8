import { expect, test, type Page } from "@playwright/test";

import { aTask, instant, recordsOf } from "../support/builders";
import { openApp, openTab } from "./support/app";

const TASK_COUNT = 40;
const tasks = Array.from({ length: TASK_COUNT }, (_, index) =>
  aTask({ title: `Task ${index}`, createdAt: instant(`2027-01-08 09:${10 + index}`) }),
);

const getTick = (page: Page, index: number) =>
  page.getByRole("checkbox", { name: `Done: Task ${index}`, exact: true });

test.beforeEach(({ page }) => openApp(page, { records: recordsOf({ tasks }), path: "/tasks" }));

test("Tab reaches every row of a long list in order", async ({ page }) => {
  await getTick(page, 0).focus();
  for (let index = 1; index < TASK_COUNT; index++) {
    await getTick(page, index).waitFor();
    await page.keyboard.press("Tab");
    await page.keyboard.press("Tab");
    await expect(getTick(page, index)).toBeFocused();
  }
});

test("after a tick by keyboard, Tab continues at the next row", async ({ page }) => {
  await getTick(page, 2).press("Space");
  await expect(getTick(page, 2)).toBeHidden();

  await page.keyboard.press("Tab");

  await expect(getTick(page, 3)).toBeFocused();
});

test("a search in a scrolled picker shows its first match", async ({ page }) => {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Time zone" }).click();
  const firstMatch = page.getByRole("button", { name: /^Abidjan/ });
  await firstMatch.hover();
  await page.mouse.wheel(0, 1500);
  await expect(firstMatch).toBeHidden();

  await page.getByRole("dialog").getByRole("searchbox").fill("a");

  await expect(firstMatch).toBeInViewport();
});
