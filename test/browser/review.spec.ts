import { finishTask } from "@hourfern/core/tasks";
import { expect, test } from "@playwright/test";
import { viewAt } from "@test/support/agenda";
import { aTask, instant, recordsOf } from "@test/support/builders";

import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp } from "./support/app";

test("the review sums up the week and settles a task that keeps slipping", async ({ page }) => {
  const offer = aTask({ title: "Offer", durationMin: 120, deadline: instant("2027-01-08 17:00") });
  const account = recordsOf({ tasks: [offer, aTask({ title: "Receipts" })] });
  const thursday = viewAt(account, "2027-01-07 09:00", finishTask(offer.id));
  await openApp(page, { records: viewAt(thursday.records, "2027-01-08 09:00").records });
  await page.getByRole("button", { name: "Week in review" }).click();

  await expect(page.getByRole("img", { name: "7 January: 2 h done of 3 h planned" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Deadlines kept: 1 of 1" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Balance" })).toContainText("100% work");
  await expect(page.getByText("1 h planned of 79 h")).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);

  const slipping = page.getByRole("group", { name: "Tasks that keep slipping" });
  await slipping.getByRole("button", { name: "Split Receipts" }).click();
  await slipping.getByRole("button", { name: "Lengthen Receipts" }).click();
  await expect(slipping).toContainText("Rescheduled 2 times · 1 h 30 min · Can be split");
  await slipping.getByRole("button", { name: "Archive Receipts" }).click();
  await expect(slipping).not.toContainText("Receipts");

  await page.getByRole("button", { name: "Earlier week" }).click();
  await expect(page.getByRole("group", { name: "Tasks done: 0" })).toBeVisible();
});
