import { expect, test, type Page } from "@playwright/test";

import { aTask, recordsOf } from "../support/builders";
import { openApp } from "./support/app";
import { addTask } from "./support/editor";
import { block } from "./support/plan";

test.use({ serviceWorkers: "allow" });

async function install(page: Page): Promise<void> {
  await openApp(page, { records: recordsOf({ tasks: [aTask()] }) });
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}

test("the app opens offline, at a deep link too, with its on-demand parts", async ({
  page,
  context,
}) => {
  await install(page);
  await context.setOffline(true);

  await page.goto("/settings/windows");
  await expect(page.getByRole("heading", { name: "Time windows" })).toBeVisible();
  await page.goto("/");
  await addTask(page, { title: "Call the bank 45 min" });
  await expect(block(page, "Call the bank")).toContainText("11:00–11:45");
});

test("a new version waits for the user, and keeps their tasks", async ({ page }) => {
  await install(page);
  // To the browser, a worker under another address is a new version.
  await page.evaluate(() => navigator.serviceWorker.register("/sw.js?next").then(() => undefined));

  await Promise.all([
    page.waitForEvent("load"),
    page.getByRole("button", { name: "Update" }).click(),
  ]);

  await expect(block(page, "Draft invoice")).toBeVisible();
});
