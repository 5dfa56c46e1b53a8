import { expect, test, type Page } from "@playwright/test";

import { aTask, instant, MONDAY_10, recordsOf } from "../support/builders";
import { openApp, openTab } from "./support/app";
import { download, pickFile } from "./support/files";
import { block } from "./support/plan";

const records = recordsOf({ tasks: [aTask({ title: "=Draft invoice" })] });
const button = (page: Page, name: string) => page.getByRole("button", { name });

test("an export restores on an empty device", async ({ page, browser }) => {
  await openApp(page, { records, path: "/settings" });
  const text = await download(button(page, "Export all data"));
  expect(JSON.parse(text)).toMatchObject({
    format: "hourfern",
    version: 1,
    exportedAt: instant(MONDAY_10),
    tasks: [{ title: "=Draft invoice" }],
    planBlocks: [{ state: "planned", start: instant(MONDAY_10) }],
  });

  const empty = await browser.newPage();
  await openApp(empty);
  await pickFile(button(empty, "Restore from an export"), "hourfern.json", text);
  await expect(empty.getByText("1 task will be added.")).toBeVisible();
  await empty.getByRole("button", { name: "Restore", exact: true }).click();
  await expect(block(empty, "=Draft invoice")).toBeVisible();
  await empty.close();
});

test("a wrong file is named as such and restores nothing", async ({ page }) => {
  await openApp(page, { records, path: "/settings" });
  await pickFile(button(page, "Restore from an export"), "notes.txt", "Buy milk");
  await expect(page.getByRole("alert")).toContainText("This is not a Hourfern export");
  await openTab(page, "Today");
  await expect(block(page, "=Draft invoice")).toBeVisible();
});

test("tasks export as CSV without formulas, and the plan as a calendar", async ({ page }) => {
  await openApp(page, { records, path: "/settings" });
  expect(await download(button(page, "Export tasks"))).toContain(`"'=Draft invoice"`);
  expect(await download(button(page, "Export the plan"))).toContain("DTSTART:20270111T090000Z");
});
