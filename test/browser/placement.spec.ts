import { expect, test } from "@playwright/test";
import { recordsOf } from "@test/support/builders";

import { openApp } from "./support/app";
import { addTask } from "./support/editor";
import { block, blocks } from "./support/plan";

test.beforeEach(({ page }) => openApp(page, { records: recordsOf() }));

test("work lands in work hours and private tasks in the evening, also after a reload", async ({
  page,
}) => {
  await expect(page.getByText("Nothing planned — add a task", { exact: true })).toBeVisible();
  await addTask(page, { title: "Draft invoice", duration: 60, priority: "high", importance: 4 });
  await addTask(page, { title: "Call the dentist", context: "private" });

  const plan = [/10:00–11:00.*Draft invoice.*Work/, /Call the dentist.*18:00–18:30.*Private/];
  await expect(blocks(page)).toHaveText(plan);
  await expect(page.getByText("8 h 30 min free")).toBeVisible();
  await page.reload();
  await expect(blocks(page)).toHaveText(plan);
});

const RIVALS = {
  "the higher score comes first": [
    { title: "First", priority: "high", importance: 5 },
    { title: "Second", priority: "low", importance: 2 },
  ],
  "a deadline in 20 hours beats high priority": [
    { title: "First", priority: "low", deadline: "2027-01-12 06:00" },
    { title: "Second", priority: "high" },
  ],
} as const;

for (const [rule, tasks] of Object.entries(RIVALS)) {
  for (const [order, typed] of Object.entries({ first: tasks, last: [...tasks].reverse() })) {
    test(`${rule} when it is typed ${order}`, async ({ page }) => {
      for (const task of typed) await addTask(page, task);
      await expect(blocks(page)).toHaveText([/10:00–10:30.*First/, /Second.*10:30–11:00/]);
    });
  }
}

test("a block left undone yesterday is missed, and its task is planned again", async ({ page }) => {
  await addTask(page, { title: "Draft invoice" });
  await expect(blocks(page)).toHaveText([/10:00–10:30/]);

  await openApp(page, { at: "2027-01-12 08:00" });
  await expect(blocks(page)).toHaveText([/Draft invoice.*09:00–09:30/]);
  await block(page, "Draft invoice").click();
  await expect(page.getByText("Rescheduled once")).toBeVisible();
  await expect(page.getByRole("main")).toContainText(/Yesterday, 10:00–10:30\s*Missed/);
});
