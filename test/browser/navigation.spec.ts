import { expect, test } from "@playwright/test";

import { aTask, recordsOf } from "../support/builders";
import { expectAccessible } from "./support/access";
import { openApp, openTab, TABLET } from "./support/app";
import { block } from "./support/plan";

const records = recordsOf({ tasks: [aTask({ title: "Fix the bike", context: "private" })] });

test("the browser's Back retraces tabs and screens, each under its own title", async ({ page }) => {
  await openApp(page, { records });
  await openTab(page, "Upcoming");
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Time windows" }).click();
  await expect(page).toHaveURL("/settings/windows");
  await openTab(page, "Today");

  for (const title of ["Time windows", "Settings", "Upcoming", "Today"]) {
    await page.goBack();
    await expect(page).toHaveTitle(`${title} · Hourfern`);
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
  }
});

test("the browser's Back asks before typed text is lost", async ({ page }) => {
  await openApp(page, { records });
  await page.getByRole("button", { name: "Add task" }).click();
  await page.getByLabel("Title").pressSequentially("Call");

  // A refused navigation never arrives, so there is nothing for `goBack` to wait for.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
  await browser.send("Page.navigateToHistoryEntry", {
    entryId: entries[currentIndex - 1]?.id ?? 0,
  });
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByLabel("Title")).toHaveValue("Call");
  await expect(page).toHaveURL("/editor");
});

test("an unknown address leads back to Today", async ({ page }) => {
  await openApp(page, { records, path: "/no/such/page" });
  await expect(page.getByRole("heading", { name: "Page not found" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Go to Today" }).click();
  await expect(block(page, "Fix the bike")).toBeVisible();
});

test.describe("on a tablet", () => {
  test.use({ viewport: TABLET });

  test("a task opens beside the list, and as a screen once the tablet is upright", async ({
    page,
  }) => {
    await openApp(page, { records });
    await block(page, "Fix the bike").click();
    const panel = page.getByRole("complementary", { name: "Task details" });
    await expect(panel.getByRole("heading", { name: "Fix the bike" })).toBeVisible();
    await expect(page).toHaveURL("/");
    await expectAccessible(page);

    await page.setViewportSize({ width: TABLET.height, height: TABLET.width });
    await expect(panel).toBeHidden();
    await block(page, "Fix the bike").click();
    await expect(page).toHaveURL(/\/task\//);
  });

  test("the editor is a dialog that gives the focus back", async ({ page }) => {
    await openApp(page, { records });
    const add = page.getByRole("button", { name: "Add task" });
    await page.keyboard.press("Tab");
    await expect(add).toBeFocused();
    await expect(add).toHaveCSS("outline-style", "solid");

    await page.keyboard.press("Enter");
    await expect(page.getByRole("dialog", { name: "New task" }).getByLabel("Title")).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(add).toBeFocused();
  });

  test("shortcuts work from anywhere but a field or a dialog", async ({ page }) => {
    await openApp(page, { records });
    await page.getByLabel("Done: Fix the bike").press("Space");
    await expect(block(page, "Fix the bike")).toBeHidden();
    await page.keyboard.press("z");
    await expect(block(page, "Fix the bike")).toBeVisible();

    await page.keyboard.press("?");
    await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toContainText(
      "Add a task",
    );
    await page.keyboard.press("4");
    await expectAccessible(page);
    await page.keyboard.press("Escape");
    await expect(page).toHaveURL("/");

    await page.keyboard.press("2");
    await expect(page).toHaveURL("/upcoming");
    await page.keyboard.press("/");
    await expect(page.getByRole("searchbox")).toBeFocused();
    await page.keyboard.type("bike 1");
    await expect(page.getByRole("searchbox")).toHaveValue("bike 1");
  });

  test("shortcuts can be turned off", async ({ page }) => {
    await openApp(page, { records, path: "/settings" });
    await page.getByRole("button", { name: "Keyboard shortcuts" }).click();
    await page.getByRole("switch", { name: "Use these shortcuts" }).press("Space");
    await page.keyboard.press("Escape");
    await page.keyboard.press("n");
    await openTab(page, "Today");
    await expect(page).toHaveURL("/");
  });
});
