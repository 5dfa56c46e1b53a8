import { expect, test } from "@playwright/test";

import { aTask, instant, recordsOf } from "../support/builders";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp, TABLET } from "./support/app";
import { editorOf } from "./support/editor";
import { buttonIn, openTask, shownText, taskRows } from "./support/tasks";

const invoice = aTask({ title: "Draft invoice", priority: "high" });
const tasks = [
  invoice,
  aTask({ title: "File receipts", priority: "low" }),
  aTask({ title: "Book the Café", context: "private" }),
  aTask({ title: "Renew passport", status: "done", completedAt: instant("2027-01-08 12:00") }),
];
const LIST = { records: recordsOf({ tasks }), path: "/tasks" };

test("filters and search find open, done and archived tasks, which can be reopened", async ({
  page,
}) => {
  await openApp(page, LIST);
  const ticks = page.getByRole("checkbox");
  await expect(ticks).toHaveCount(3);
  await expectAccessible(page);
  await expectNothingClipped(page);
  await page.getByRole("radio", { name: "Work" }).click();
  await expect(ticks).toHaveCount(2);

  await page.getByRole("searchbox").fill("CAFE");
  await buttonIn(page, "Show matches under All").click();
  await openTask(page, "Book the Café");
  await buttonIn(page, "Archive").click();
  await buttonIn(page, "Back").click();
  await page.getByRole("radio", { name: "Archived" }).click();
  await page.getByRole("checkbox", { name: "Reopen: Book the Café" }).click();

  await page.getByRole("searchbox").fill("passport");
  await buttonIn(page, "Show matches under Done").click();
  await openTask(page, "Renew passport");
  await buttonIn(page, "Reopen").click();
  await buttonIn(page, "Back").click();
  await buttonIn(page, "Clear search").click();
  await page.getByRole("radio", { name: "All" }).click();
  await expect(ticks).toHaveCount(4);
});

test("deleting asks first, and a link to the deleted task says that it is gone", async ({
  page,
}) => {
  await openApp(page, LIST);
  await openTask(page, "Draft invoice");
  await buttonIn(page, "Delete").click();
  await buttonIn(page, "Cancel").click();
  await buttonIn(page, "Edit").click();
  await buttonIn(editorOf(page), "Delete").click();
  await buttonIn(page.getByRole("dialog", { name: "Delete this task?" }), "Delete").click();
  await expect(taskRows(page, "File receipts")).toBeVisible();
  await expect(taskRows(page, "Draft invoice")).toBeHidden();

  await page.goto(`/task/${invoice.id}`);
  await expect(shownText(page, "This task is no longer here")).toBeVisible();
});

test("a task at risk says by how much and why, and a remedy works", async ({ page }) => {
  const top = { durationMin: 480, priority: "high", importance: 5 } as const;
  const late = aTask({ priority: "low", importance: 1, deadline: instant("2027-01-12 17:00") });
  const records = recordsOf({
    tasks: [late, aTask({ ...top, title: "Audit" }), aTask({ ...top, title: "Audit" })],
  });
  await openApp(page, { records, at: "2027-01-11 09:00", path: `/task/${late.id}` });
  await expect(shownText(page, "Ends 17 h after its deadline")).toBeVisible();
  await expect(shownText(page, "“Audit” goes first, with a score of 60 against 41.")).toBeVisible();
  await expect(shownText(page, "Due within 3 days")).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);

  await buttonIn(page, "Protect deadlines").click();
  await expect(shownText(page, "Tomorrow, 09:00–10:00")).toBeVisible();
  await expect(shownText(page, "At risk")).toBeHidden();
});

test("beside the list, Start now puts a task first and Mark done finishes it", async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openApp(page, LIST);
  await openTask(page, "Book the Café");
  await expect(buttonIn(page, "Start now")).toBeHidden();

  await openTask(page, "File receipts");
  await buttonIn(page, "Start now").click();
  await expect(taskRows(page, "File receipts")).toContainText("Today, 10:00");
  await expect(taskRows(page, "Draft invoice")).toContainText("Today, 11:00");
  await buttonIn(page, "Mark done").click();
  await expect(taskRows(page, "File receipts")).toBeHidden();
  await expect(buttonIn(page, "Reopen")).toBeVisible();
});
