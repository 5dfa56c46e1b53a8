import { expect, type Locator, type Page } from "@playwright/test";

import { aTask, recordsOf } from "../support/builders";
import { expectAccessible } from "./support/access";
import { openAccount, press, signIn, test } from "./support/account";
import { openApp, openTab } from "./support/app";
import { addTask } from "./support/editor";

const shown = (page: Page, text: string): Locator =>
  page.getByText(text).filter({ visible: true }).first();

/** The first device brings "Draft invoice" into a new account. The second is a fresh install. */
async function signInBoth(page: Page, secondPage: Page, email: string): Promise<void> {
  await openApp(page, { records: recordsOf({ tasks: [aTask()] }), path: "/settings" });
  await signIn(page, email);
  await expect(shown(page, "Synced just now")).toBeVisible();

  await openApp(secondPage);
  await signIn(secondPage, email);
  await expect(secondPage.getByRole("heading", { name: "Today", level: 1 })).toBeVisible();
  await expect(shown(secondPage, "Draft invoice")).toBeVisible();
}

test("a task added offline reaches a second device on reconnect", async ({
  page,
  secondPage,
  email,
  context,
}) => {
  await signInBoth(page, secondPage, email);
  await openTab(page, "Today");

  await context.setOffline(true);
  await expect(shown(page, "Offline")).toBeVisible();
  await addTask(page, { title: "Call the printer" });
  await expect(shown(page, "Offline · 1 change waiting")).toBeVisible();
  await expectAccessible(page);
  await expect(shown(secondPage, "Call the printer")).toBeHidden();

  await context.setOffline(false);
  // The assertion times out well before the fallback poll, so only a change event satisfies it.
  await expect(shown(secondPage, "Call the printer")).toBeVisible();
  await expect(shown(page, "Offline")).toBeHidden();
});

test("deleting the account empties this device, and a second one can no longer load the data", async ({
  page,
  secondPage,
  email,
}) => {
  await signInBoth(page, secondPage, email);
  await openAccount(page);
  await press(page, "Delete account");
  await expectAccessible(page);
  const refused = secondPage.waitForResponse((response) => response.status() === 401);
  await press(page, "Delete account and data");

  await expect(page.getByRole("heading", { name: "Welcome to Hourfern" })).toBeVisible();
  await refused;
  await expect(shown(secondPage, "Signed out")).toBeVisible();

  // The same address now gives a new, empty account, which still has to be set up.
  await page.reload();
  const firstPull = page.waitForResponse("**/sync");
  await signIn(page, email);
  expect(await (await firstPull).json()).toMatchObject({ changes: [] });
  await expect(page).toHaveURL(/onboarding/);
});

test("the banner shows while calls fail, and the queue outlasts a reload", async ({
  page,
  email,
}) => {
  await openApp(page, { records: recordsOf(), path: "/settings" });
  await signIn(page, email);
  await expect(shown(page, "Synced just now")).toBeVisible();
  await openTab(page, "Today");

  await page.route("**/sync*", (route) => route.fulfill({ status: 502, body: "Bad gateway" }));
  await addTask(page, { title: "Call the printer" });
  await expect(shown(page, "Offline · 1 change waiting")).toBeVisible();
  await page.reload();
  await openTab(page, "Settings");
  await expect(shown(page, "Offline · 1 change waiting")).toBeVisible();
  await expect(shown(page, "The server is not available right now")).toBeVisible();

  await page.unroute("**/sync*");
  await expect(shown(page, "Synced just now")).toBeVisible();
});
