import { expect, test } from "@playwright/test";

import { aTask, recordsOf } from "../support/builders";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp } from "./support/app";
import {
  addTask,
  choiceIn,
  editorOf,
  fillEditor,
  openEditor,
  pickDate,
  pressSave,
  saveEditor,
} from "./support/editor";
import { buttonIn, openTask, shownText, taskRows } from "./support/tasks";

const EMPTY = { records: recordsOf(), path: "/tasks" };

test("480 minutes in one piece are placed, and 485 are rejected by name", async ({ page }) => {
  await openApp(page, EMPTY);
  await addTask(page, { title: "Annual accounts", duration: 480, splittable: false });
  await expect(shownText(page, "Planned tomorrow, 09:00–17:00")).toBeVisible();

  await openTask(page, "Annual accounts");
  await buttonIn(page, "Edit").click();
  await fillEditor(page, { duration: 485 });
  await pressSave(page);
  await expect(page.getByRole("alert")).toHaveText("Duration must be between 5 and 480 minutes");
  await expectAccessible(page);
  await expectNothingClipped(page);

  await fillEditor(page, { title: "Accounts", duration: 240, deadline: "2027-01-15" });
  await expect(shownText(page, "Will be planned today, 10:00–14:00")).toBeVisible();
  await saveEditor(page);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Accounts", exact: true })).toBeVisible();
  await expect(shownText(page, "Fri 15 Jan")).toBeVisible();
});

test("a task with duration, deadline and priority takes two taps and one line", async ({
  page,
}) => {
  await openApp(page, EMPTY);
  await openEditor(page);
  await expect(page.getByLabel("Title")).toBeFocused();
  await page.keyboard.type("Draft invoice 45 min by Fri 3pm !high #work");
  await expect(page.getByRole("group", { name: "Understood" }).getByRole("button")).toContainText([
    "45 min",
    "Due Fri 15 Jan, 15:00",
    "High",
    "Work",
  ]);
  await expect(choiceIn(editorOf(page), "Priority", "High")).toBeChecked();
  await saveEditor(page);

  await openTask(page, "Draft invoice");
  await expect(shownText(page, "45 min · High · Importance 3")).toBeVisible();
  await expect(shownText(page, "Fri 15 Jan, 15:00")).toBeVisible();
});

test("a chip turns back into words, a field overrules the line, and typing goes on", async ({
  page,
}) => {
  await openApp(page, EMPTY);
  await openEditor(page);
  await fillEditor(page, { title: "Plan the 2h workshop" });
  await page.getByRole("button", { name: "Keep “2h” as plain words" }).click();
  await buttonIn(page, "Save and add another").click();
  await expect(shownText(page, "Planned today, 10:00–10:30")).toBeVisible();
  await expect(page.getByLabel("Title")).toBeFocused();

  await page.keyboard.type("Run 1h #private");
  await choiceIn(editorOf(page), "Duration", "15 min").click();
  await page.getByLabel("Title").press("Enter");
  await expect(taskRows(page, "Plan the 2h workshop")).toContainText("30 min");
  await expect(taskRows(page, "Run")).toContainText("Today, 18:00 · 15 min");
});

test("several pasted lines go to the brain dump", async ({ page }) => {
  await openApp(page, EMPTY);
  await openEditor(page);
  await fillEditor(page, { title: "- Call the bank\n- Buy stamps" });
  await expect(page).toHaveURL(/brain-dump$/);
  await expect(page.getByRole("dialog")).toContainText("Buy stamps");
});

test("typed text is not lost without a question", async ({ page }) => {
  await openApp(page, EMPTY);
  await openEditor(page);
  await fillEditor(page, { title: "Half a thought" });
  await page.keyboard.press("Escape");
  await buttonIn(page, "Keep editing").click();
  await expect(page.getByLabel("Title")).toHaveValue("Half a thought");

  await buttonIn(editorOf(page), "Close").click();
  await buttonIn(page, "Discard").click();
  await expect(shownText(page, "No open tasks")).toBeVisible();
  await expect(editorOf(page)).toBeHidden();
});

test("a task keeps its earliest start and its order, and a cycle is refused by name", async ({
  page,
}) => {
  const tasks = [aTask({ title: "Buy paint", context: "private" })];
  await openApp(page, { records: recordsOf({ tasks }), path: "/tasks" });
  const waitsFor = page.getByRole("dialog", { name: "Waits for" });
  const pickAwaited = async (title: string): Promise<void> => {
    await editorOf(page).getByRole("button", { name: "Waits for" }).click();
    await waitsFor.getByRole("checkbox", { name: title }).click();
  };

  await openEditor(page);
  await fillEditor(page, { title: "Paint the office" });
  await page.getByRole("button", { name: "More" }).click();
  await pickAwaited("Buy paint");
  await buttonIn(waitsFor, "Done").click();
  await saveEditor(page);
  await expect(taskRows(page, "Paint the office")).toContainText("Tomorrow, 09:00");

  await openTask(page, "Buy paint");
  await buttonIn(page, "Edit").click();
  await page.getByRole("button", { name: "More" }).click();
  await pickAwaited("Paint the office");
  await expect(page.getByRole("alert")).toHaveText(
    "“Buy paint” can’t wait for “Paint the office”, which waits for “Buy paint”",
  );
  await buttonIn(waitsFor, "Done").click();
  await pickDate(page, "Earliest start", "2027-01-13 19:00");
  await saveEditor(page);
  await buttonIn(page, "Back").click();
  await expect(taskRows(page, "Buy paint")).toContainText("Wed 13 Jan, 19:00");
  await expect(taskRows(page, "Paint the office")).toContainText("Thu 14 Jan, 09:00");
});

test("a deadline is picked from presets, with or without a time", async ({ page }) => {
  await openApp(page, EMPTY);
  await openEditor(page);
  const row = editorOf(page).getByRole("button", { name: "Deadline" });
  const sheet = page.getByRole("dialog", { name: "Deadline" });
  await row.click();
  await choiceIn(sheet, "Usual days", "Friday").click();
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await expect(row).toHaveAccessibleName("Deadline Fri 15 Jan");

  await row.click();
  await choiceIn(sheet, "Usual days", "Today").click();
  await choiceIn(sheet, "Usual hours", "09:00").click();
  await buttonIn(sheet, "Done").click();
  await expect(shownText(page, "It ends after its deadline.")).toBeVisible();
});
