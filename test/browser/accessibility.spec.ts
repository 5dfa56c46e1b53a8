// Covers the screens and dialogs that no other browser test checks with axe.
import { expect, test, type Page } from "@playwright/test";
import { repeating } from "@test/support/repeats";

import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp } from "./support/app";
import { pickFile } from "./support/files";

const records = repeating({ unit: "day" });

async function clickButtons(page: Page, names: readonly string[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name }).first().click();
}

const DIALOGS = [
  { title: "Waits for", path: "/editor", buttons: ["More", "Waits for"] },
  { title: "Earliest start", path: "/editor", buttons: ["More", "Earliest start"] },
  { title: "Delete", path: "/tasks", buttons: ["Water the plants", "Delete"] },
  { title: "Time zone", path: "/settings", buttons: ["Time zone"] },
];

for (const { title, path, buttons } of DIALOGS) {
  test(`the dialog "${title}" is accessible`, async ({ page }) => {
    await openApp(page, { records, path });
    await clickButtons(page, buttons);
    await expect(page.getByRole("dialog", { name: title })).toBeVisible();

    await expectAccessible(page);
    await expectNothingClipped(page);
  });
}

test("the import's column dialog is accessible", async ({ page }) => {
  await openApp(page, { records, path: "/settings/import" });
  await pickFile(page.getByRole("button", { name: "Choose a file" }), "list.csv", "Title\nSweep");
  await clickButtons(page, ["Columns"]);
  await expect(page.getByRole("dialog")).toBeVisible();

  await expectAccessible(page);
});

test("the navigation rail of an upright tablet is accessible", async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openApp(page, { records });
  await expect(page.getByRole("tablist")).toHaveAttribute("aria-orientation", "vertical");

  await expectAccessible(page);
});

test("the editor's title stays visible in the space above a landscape keyboard", async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 190 });
  await openApp(page, { records, path: "/editor" });

  await expect(page.getByLabel("Title")).toBeInViewport({ ratio: 1 });
});

test("a task can be added with the keyboard alone", async ({ page }) => {
  await openApp(page, { records });
  await page.keyboard.press("n");
  await expect(page.getByLabel("Title")).toBeFocused();
  await page.keyboard.type("Call the bank");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("group", { name: "Current task" })).toContainText("Call the bank");
});

test("a task can be added with touch input", async ({ page }) => {
  await openApp(page, { records });
  await page.getByRole("button", { name: "Add task" }).tap();
  await page.getByLabel("Title").fill("Call the bank");
  await page.getByRole("radio", { name: "2 h" }).tap();
  await page.getByRole("button", { name: "Save", exact: true }).tap();

  await expect(page.getByRole("group", { name: "Current task" })).toContainText("10:00–12:00");
});
