import { expect, test, type Locator, type Page } from "@playwright/test";
import { mondayAppointment } from "@test/support/agenda";
import { aTask, instant, recordsOf } from "@test/support/builders";

import { expectAccessible, expectNothingClipped } from "./support/access";
import { moveClock, openApp, openTab } from "./support/app";
import { block, blocks, centreOf, swipe, toast } from "./support/plan";

const records = recordsOf({
  tasks: [
    aTask({ title: "Invoice", importance: 5 }),
    aTask({ title: "Report", durationMin: 120, splittable: true }),
    aTask({ title: "Dentist", context: "private" }),
  ],
  more: [mondayAppointment("Lunch", "12:00", "13:00")],
});
const PLAN = [
  /Now.*10:00–11:00.*1 h left.*Invoice/,
  /Report.*11:00–12:00.*Part 1 of 2/,
  /Report.*13:00–14:00.*Part 2 of 2/,
  /Dentist.*18:00–19:00/,
];

const button = (page: Page, name: string): Locator =>
  page.getByRole("button", { name, exact: true });

test("the first frame with a heading already has the plan", async ({ page }) => {
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector("h1")) return;
      observer.disconnect();
      document.body.dataset.firstText = document.body.textContent;
    });
    observer.observe(document, { childList: true, subtree: true });
  });
  await openApp(page, { records });

  await expect(page.locator("body")).toHaveAttribute("data-first-text", /Invoice/);
});

test("swiping right finishes the whole task, and Undo brings its parts back", async ({ page }) => {
  await openApp(page, { records });
  await swipe(block(page, "Part 1 of 2"), 130);
  await expect(toast(page, "“Report” done, with all its parts")).toBeVisible();
  await expect(blocks(page)).toHaveText([/Invoice/, /Dentist/]);
  await button(page, "Undo").click();
  await expect(blocks(page)).toHaveText(PLAN);

  await swipe(block(page, "Invoice"), 130);
  await expect(page.getByText("1 of 3 done")).toBeVisible();
  await page.reload();
  await button(page, "Done 1").click();
  await expect(page.getByRole("checkbox", { name: "Invoice" })).toBeChecked();
  await expect(block(page, "Invoice")).toBeHidden();
});

test("swiping left puts a task off for an hour, and Tomorrow for the day", async ({ page }) => {
  await openApp(page, { records: recordsOf({ tasks: [aTask({ title: "Invoice" })] }) });
  await swipe(block(page, "Invoice"), -130);
  await expect(toast(page, "“Invoice” moved to today, 11:00")).toBeVisible();
  await expect(blocks(page)).toHaveText([/11:00–12:00/]);

  await button(page, "Tomorrow").click();
  await expect(page.getByText("Next is “Invoice”, tomorrow, 09:00.")).toBeVisible();
});

test("a drag that stops short neither acts nor opens the task", async ({ page }) => {
  await openApp(page, { records });
  const row = block(page, "Part 1 of 2");
  const { x, y } = await centreOf(row);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 120, y, { steps: 6 });
  await expect(page.getByText("Whole task done")).toBeVisible();
  await page.mouse.move(x + 50, y, { steps: 6 });
  await page.mouse.up();

  await expect(page.getByText("Whole task done")).toBeHidden();
  await expect(blocks(page)).toHaveText(PLAN);
  await row.click();
  await expect(page.getByRole("heading", { name: "Report" })).toBeVisible();
});

test("a vertical drag on a row scrolls the page and runs no action", async ({ page }) => {
  const tasks = Array.from({ length: 14 }, () => aTask({ durationMin: 30 }));
  await openApp(page, { records: recordsOf({ tasks }) });
  await swipe(blocks(page).nth(4), 130, -400);

  await expect(blocks(page).first()).not.toBeInViewport();
  await expect(page.getByText("0 of 14 done")).toBeAttached();
});

test("+15 min pushes the next block on, and Done for today can be taken back", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openApp(page, { records });
  await button(page, "+15 min").click();
  await expect(blocks(page)).toHaveText([/10:00–11:15/, /11:15–12:00/, /13:00–14:15/, /Dentist/]);

  await button(page, "Done for today").click();
  await expect(blocks(page)).toHaveText([/Dentist/]);
  await button(page, "Resume work").click();
  await expect(blocks(page)).toHaveText([/Invoice/, /Report/, /Report/, /Dentist/]);
});

test("rows that faded in behind another screen show on Today, and only there", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openApp(page, { records });
  await block(page, "Part 1 of 2").click();
  await button(page, "Start now").click();
  await moveClock(page, "2027-01-11 10:01");
  await button(page, "Back").click();
  await expect(blocks(page).first()).toHaveText(/Now.*Report/);
  await expect(block(page, "Invoice")).toBeVisible();

  await openTab(page, "Settings");
  await expect(page.getByText("Invoice", { exact: true })).toBeHidden();
});

test("unticked blocks wait under Still open from earlier until Plan again", async ({ page }) => {
  await openApp(page, { records });
  await moveClock(page, "2027-01-11 13:30");
  const earlier = page.getByRole("heading", { name: "Still open from earlier" });
  await expect(earlier).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);

  await button(page, "Plan again").click();
  await expect(earlier).toBeHidden();
  await expect(blocks(page)).toHaveText([
    /13:00–14:00.*Report/,
    /Invoice.*14:00–15:00/,
    /Report.*15:00–16:00/,
    /Dentist/,
  ]);
});

test("midnight starts the new day while the app is open, and says so", async ({ page }) => {
  await openApp(page, { records });
  await expect(blocks(page)).toHaveCount(4);
  await moveClock(page, "2027-01-12 00:00");
  await expect(page.getByText(/Tuesday,? 12 January/)).toBeVisible();
  await expect(blocks(page)).toHaveText([/Invoice.*09:00–10:00/, /Report.*10:00–12:00/, /Dentist/]);
  await expect(page.getByText("Plan updated. 3 tasks to go, from 09:00 to 19:00.")).toHaveAttribute(
    "aria-live",
    "polite",
  );
});

test("one tap protects the deadlines that can still be met", async ({ page }) => {
  const big = { durationMin: 480, priority: "high", importance: 5 } as const;
  const due = {
    title: "Form",
    priority: "low",
    importance: 1,
    deadline: instant("2027-01-12 17:00"),
  } as const;
  const tasks = [aTask(big), aTask(big), aTask(due), aTask(due)];
  await openApp(page, { at: "2027-01-11 09:00", records: recordsOf({ tasks }) });
  const offer = page.getByRole("button", { name: "2 deadlines can still be met" });
  await offer.click();
  await expect(offer).toBeHidden();

  await openTab(page, "Upcoming");
  await expect(blocks(page)).toHaveText([/Draft invoice/, /Form/, /Form/, /Draft invoice/]);
  await expect(page.getByText("At risk")).toBeHidden();
});
