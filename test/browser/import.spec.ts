import { expect, test, type Page } from "@playwright/test";

import { recordsOf } from "../support/builders";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp, openTab } from "./support/app";
import { pickFile } from "./support/files";

const TODOIST = [
  "TYPE,CONTENT,PRIORITY,DATE,DURATION,DURATION_UNIT",
  "section,This week",
  "task,Send the offer,1,15 Jan 17:00,42,minute",
  "task,Water the ferns,4,every day",
].join("\n");

function choose(page: Page, name: string, text: string): Promise<void> {
  return pickFile(page.getByRole("button", { name: "Choose a file" }), name, text);
}

test.beforeEach(({ page }) => openApp(page, { records: recordsOf(), path: "/settings/import" }));

test("an import is previewed, planned, undone, and adds nothing the second time", async ({
  page,
}) => {
  await choose(page, "Work.csv", TODOIST);
  await expect(page.getByText("45 min · Due Fri 15 Jan, 17:00 · High")).toBeVisible();
  await page.getByRole("button", { name: "Duration of 1 task" }).click();
  await page.getByRole("radio", { name: "15 min" }).click();
  await expectAccessible(page);
  await expectNothingClipped(page);
  await page.getByRole("radio", { name: "Skipped (1)" }).click();
  await expect(page.getByText("Row 2 · A heading, not a task")).toBeVisible();

  await page.getByRole("button", { name: "Add 2 tasks" }).click();
  await page.getByRole("button", { name: "See my plan" }).click();
  await expect(page.getByRole("main")).toContainText(
    /10:00–10:15.*Water the ferns.*Send the offer/,
  );

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Undo import" }).click();
  await openTab(page, "Today");
  await expect(page.getByText("Nothing planned — add a task")).toBeVisible();

  await page.getByRole("tab", { name: "Settings" }).click();
  await choose(page, "Work.csv", TODOIST);
  await page.getByRole("button", { name: "Add 2 tasks" }).click();
  await page.getByRole("button", { name: "Import another file" }).click();
  await choose(page, "Work.csv", TODOIST);
  await expect(page.getByText("Imported before")).toHaveCount(2);
  await expect(page.getByRole("button", { name: "Nothing to add" })).toBeDisabled();
});

test("a spreadsheet's unknown column and ambiguous dates are asked about", async ({ page }) => {
  await choose(page, "empty.csv", "\n");
  await expect(page.getByRole("alert")).toContainText("The file is empty.");
  await expectAccessible(page);

  await choose(page, "chores.csv", "Chore;Due\nClean the gutter;03/04/2027");
  await expect(page.getByText("Which column holds the titles?")).toBeVisible();
  await page.getByRole("button", { name: "Columns" }).click();
  await page.getByRole("button", { name: "Title" }).click();
  await page.getByRole("button", { name: "Chore" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText("What comes first in 03/04/2027?")).toBeVisible();
  await expect(page.getByRole("button", { name: "Add tasks" })).toBeDisabled();
  await page.getByRole("radio", { name: "Month first" }).click();
  await expect(page.getByText("Due Thu 4 Mar")).toBeVisible();
  await page.getByRole("button", { name: "Add 1 task" }).click();
  await expect(page.getByRole("heading", { name: "1 task added" })).toBeVisible();
});
