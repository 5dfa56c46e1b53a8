import { expect, test } from "@playwright/test";

import { aTask, recordsOf } from "../support/builders";
import { expectAccessible } from "./support/access";
import { openApp, openTab } from "./support/app";
import { addTask } from "./support/editor";
import { block, blocks } from "./support/plan";

test("two tabs keep each other's tasks", async ({ page, context }) => {
  await openApp(page, { records: recordsOf() });
  const other = await context.newPage();
  await openApp(other);

  await Promise.all([
    addTask(page, { title: "From one" }),
    addTask(other, { title: "From the other" }),
  ]);

  for (const tab of [page, other]) await expect(blocks(tab)).toHaveCount(2);
  await page.reload();
  await expect(blocks(page)).toHaveCount(2);
});

test("a failed save is shown, and trying again stores the task", async ({ page }) => {
  await openApp(page, { records: recordsOf() });
  const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
  });
  await addTask(page, { title: "Draft invoice" });
  const retry = page.getByRole("button", { name: "Try again" });
  await expect(retry).toBeVisible();
  await expectAccessible(page);

  await put.evaluate((original) => void (IDBObjectStore.prototype.put = original));
  await retry.click();
  await expect(retry).toBeHidden();
  await page.reload();
  await expect(block(page, "Draft invoice")).toBeVisible();
});

test("the browser holds 10,000 tasks", async ({ page }) => {
  const tasks = Array.from({ length: 10_000 }, (_, index) =>
    aTask({ title: `Task ${index + 1}`, notes: "A note. ".repeat(40) }),
  );
  await openApp(page, { records: recordsOf({ tasks }) });
  await openTab(page, "Tasks");
  await page.getByRole("searchbox").fill("Task 10000");
  await expect(page.getByRole("button", { name: /^Task 10000/ })).toBeVisible();
});
