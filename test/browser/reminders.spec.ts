import { expect, test, type Page } from "@playwright/test";

import { aTask, instant, recordsOf } from "../support/builders";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { moveClock, openApp, openTab } from "./support/app";
import { addTask } from "./support/editor";

declare global {
  interface Window {
    shown: Notification[];
  }
}

/** Keeps each notification, which a headless browser shows nowhere, and answers the prompt. */
async function watchNotifications(
  page: Page,
  permission: NotificationPermission,
  answer = permission,
): Promise<void> {
  await page.addInitScript(
    (user) => {
      window.shown = [];
      window.Notification = class extends Notification {
        constructor(title: string, options?: NotificationOptions) {
          super(title, options);
          window.shown.push(this);
        }
        static get permission(): NotificationPermission {
          return user.permission;
        }
        static async requestPermission(): Promise<NotificationPermission> {
          return (user.permission = user.answer);
        }
      };
    },
    { permission, answer },
  );
}

const shownIn = (page: Page): Promise<string[]> =>
  page.evaluate(() => window.shown.map(({ title, body }) => `${title}: ${body}`));

test("a 14:00 block's reminder fires once at 13:50, and a click opens the task", async ({
  page,
}) => {
  const tasks = [
    aTask({ notBefore: instant("2027-01-11 14:00") }),
    aTask({ title: "Call the printer", notBefore: instant("2027-01-11 16:00") }),
  ];
  await watchNotifications(page, "granted");
  await openApp(page, { records: recordsOf({ tasks }) });
  await page.getByRole("checkbox", { name: "Call the printer" }).click();

  await moveClock(page, "2027-01-11 13:49");
  expect(await shownIn(page)).toEqual([]);
  await moveClock(page, "2027-01-11 13:50");
  await expect.poll(() => shownIn(page)).toEqual(["Draft invoice: Starts in 10 min · 14:00–15:00"]);

  await page.evaluate(() => window.shown[0]?.dispatchEvent(new Event("click")));
  await expect(page.getByRole("heading", { name: "Draft invoice", level: 1 })).toBeVisible();

  await moveClock(page, "2027-01-11 15:50");
  expect(await shownIn(page)).toHaveLength(1);
});

test("permission is asked for with a reason, once the first task is planned", async ({ page }) => {
  await watchNotifications(page, "default", "granted");
  await openApp(page, { records: recordsOf() });
  const reason = page.getByText("Hourfern reminds you 10 minutes before each task");
  await expect(reason).toBeHidden();

  await addTask(page, { title: "Book the dentist", context: "private" });
  await expect(reason).toBeVisible();
  await page.getByRole("button", { name: "Allow reminders" }).click();
  await expect(reason).toBeHidden();

  await openTab(page, "Settings");
  await expect(page.getByText("only while Hourfern is open in a tab")).toBeVisible();
  await moveClock(page, "2027-01-11 17:50");
  await expect.poll(() => shownIn(page)).toEqual([expect.stringContaining("Book the dentist")]);
});

test("a declined offer stays away, and Settings tells how to get reminders", async ({ page }) => {
  await watchNotifications(page, "default", "denied");
  await openApp(page, { records: recordsOf({ tasks: [aTask()] }) });
  await page.getByRole("button", { name: "No thanks" }).click();
  await expect(page.getByRole("button", { name: "Allow reminders" })).toBeHidden();

  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Allow notifications" }).click();
  await expect(page.getByText("Notifications are blocked")).toBeVisible();
  await expect(page.getByText("in your browser's site settings")).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);
});
