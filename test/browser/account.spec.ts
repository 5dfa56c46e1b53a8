import { expect, type Page } from "@playwright/test";

import { mailedCode } from "../server/stack";
import { aTask, recordsOf } from "../support/builders";
import { expectAccessible, expectNothingClipped } from "./support/access";
import {
  askForCode,
  enterCode,
  openAccount,
  press,
  signIn,
  signInForm,
  test,
} from "./support/account";
import { openApp, openTab } from "./support/app";
import { addTask } from "./support/editor";

async function expectUsable(page: Page): Promise<void> {
  await expectAccessible(page);
  await expectNothingClipped(page);
}

test.beforeEach(({ page }) =>
  openApp(page, { records: recordsOf({ tasks: [aTask()] }), path: "/settings" }),
);

test("sign-in shows each fault inline, and works against a server of one's own", async ({
  page,
  email,
}) => {
  const form = signInForm(page);
  await press(page, /^Sign in/);
  await press(page, "Send code");
  await expect(form.getByRole("alert")).toContainText("Email must be an address");

  await form.getByLabel("Email").fill(` ${email.toUpperCase()}`);
  await press(page, "Use your own server");
  await form.getByLabel("Server address").fill(`localhost:${new URL(page.url()).port}`);
  await page.route("**/auth/code/request", (route) => route.abort(), { times: 1 });
  await press(page, "Send code");
  await expect(form.getByRole("alert")).toContainText("can’t be reached");
  await expectUsable(page);

  await press(page, "Send code");
  await expect(page.getByRole("button", { name: /Send a new code in \d+ s/ })).toBeDisabled();
  const code = await mailedCode(email);
  await enterCode(page, code === "000000" ? "000001" : "000000");
  await expect(form.getByRole("alert")).toContainText("is wrong");

  const push = page.waitForRequest(
    (request) => request.method() === "POST" && request.url().endsWith("/sync"),
  );
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(new URL((await push).url()).hostname).toBe("localhost");
  await expect(page.getByRole("button", { name: email })).toBeVisible();
});

test("a password signs a second device in, which the first can sign out", async ({
  page,
  secondPage,
  email,
}) => {
  await signIn(page, email);
  await openAccount(page);
  await press(page, "Set a password");
  await page.getByLabel("New password").fill("short");
  await press(page, "Save password");
  await expect(page.getByRole("alert")).toHaveText("Password must be at least 8 characters");
  await page.getByLabel("New password").fill("a long walk home");
  await press(page, "Save password");
  await expect(page.getByRole("button", { name: "Change password" })).toBeVisible();

  await openApp(secondPage, { path: "/sign-in" });
  await secondPage.getByRole("radio", { name: "Password" }).click();
  await secondPage.getByLabel("Email").fill(email);
  await secondPage.getByRole("textbox", { name: "Password" }).fill("a long walk home");
  await secondPage.keyboard.press("Enter");
  await expect(secondPage.getByText("Draft invoice")).toBeVisible();

  await page.reload();
  await press(page, /^Sign out Browser/);
  await press(page, "Sign it out");
  await expect(secondPage.getByText("Signed out")).toBeVisible();
  await expect(secondPage.getByText("Draft invoice")).toBeVisible();
});

test("the calendar feed is off until asked for, and can be copied and revoked", async ({
  page,
  email,
  context,
  request,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await signIn(page, email);
  await openAccount(page);
  await press(page, "Get a private address");
  await press(page, "Copy address");
  await expect(page.getByText("Address copied")).toBeVisible();
  await expectUsable(page);
  const address = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await request.get(address)).text()).toContain("BEGIN:VCALENDAR");

  await press(page, "Revoke the address");
  await press(page, "Revoke");
  await expect(page.getByRole("button", { name: "Get a private address" })).toBeVisible();
  expect((await request.get(address)).status()).toBe(404);
});

test("signing out warns of unsent changes, and another account asks before it clears them", async ({
  page,
  email,
  context,
}) => {
  await signIn(page, email);
  await expect(page.getByText("Synced just now")).toBeVisible();
  await context.setOffline(true);
  await openTab(page, "Today");
  await addTask(page, { title: "Never sent" });
  await openAccount(page);
  await press(page, "Sign out");
  await expect(page.getByText("1 change has not been sent")).toBeVisible();
  await expectUsable(page);
  await press(page, "Sign out and keep data");
  await expect(page.getByRole("button", { name: "Clear this device", exact: true })).toBeVisible();
  await context.setOffline(false);

  await askForCode(page, `other-${email}`);
  await enterCode(page, await mailedCode(`other-${email}`));
  await expect(page.getByText(`This device holds the data of ${email}`)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    press(page, "Export a copy first"),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.json$/);
  await press(page, "Clear it and sign in");
  await expect(page).toHaveURL(/onboarding/);
});
