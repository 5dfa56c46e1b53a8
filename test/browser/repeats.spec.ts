import { expect, test } from "@playwright/test";

import { recordsOf } from "../support/builders";
import { repeating } from "../support/repeats";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp, openTab } from "./support/app";
import {
  choiceIn,
  editorOf,
  fillEditor,
  openEditor,
  pressSave,
  saveEditor,
} from "./support/editor";
import { buttonIn, shownText, taskRows } from "./support/tasks";

test("a repeat is planned on its weekdays, listed once, and edited from one on", async ({
  page,
}) => {
  // Tall enough for Upcoming to draw both weeks at once.
  await page.setViewportSize({ width: 390, height: 2000 });
  await openApp(page, { records: recordsOf(), path: "/tasks" });
  await openEditor(page);
  await fillEditor(page, { title: "Status mail" });
  await page.getByRole("button", { name: "More" }).click();
  await editorOf(page).getByRole("button", { name: "Repeat" }).click();
  const sheet = page.getByRole("dialog", { name: "Repeat this task" });
  await choiceIn(sheet, "Repeat", "Weekly").click();
  await sheet.getByRole("checkbox", { name: "Thursday" }).click();
  await choiceIn(sheet, "Ends", "After…").click();
  await sheet.getByLabel("Number of repeats").fill("3");
  await expect(sheet).toContainText("Every Mon, Thu, 3 times");
  await expectAccessible(page);
  await expectNothingClipped(page);
  await buttonIn(sheet, "Done").click();
  await saveEditor(page);
  await expect(taskRows(page, "Status mail")).toHaveCount(1);

  await openTab(page, "Upcoming");
  await expect(taskRows(page, "Status mail")).toHaveCount(3);
  await taskRows(page, "Status mail").nth(1).click();
  await expect(shownText(page, "Thu 14 Jan, 09:00–09:30")).toBeVisible();
  await buttonIn(page, "Edit").click();
  await fillEditor(page, { title: "Status call" });
  await pressSave(page);
  await buttonIn(page, "This and all that follow").click();
  await buttonIn(page, "Back").click();
  await expect(taskRows(page, "Status call")).toHaveCount(2);
  await expect(taskRows(page, "Status mail")).toHaveCount(1);
});

test("missed repeats are covered by one, which can be skipped or deleted", async ({ page }) => {
  await openApp(page, {
    records: repeating({ unit: "day" }),
    at: "2027-01-13 10:00",
    path: "/tasks",
  });
  const row = taskRows(page, "Water the plants");
  await expect(row).toContainText("Covers 3");
  await row.click();
  await buttonIn(page, "Skip").click();
  await buttonIn(page, "Back").click();
  await expect(row).toContainText("Tomorrow, 18:00");

  await row.click();
  await buttonIn(page, "Delete").click();
  await buttonIn(page, "Only this one").click();
  await expect(row).toContainText("Fri 15 Jan, 18:00");

  await row.click();
  await buttonIn(page, "Delete").click();
  await buttonIn(page, "This and all that follow").click();
  await expect(shownText(page, "No open tasks")).toBeVisible();
});
