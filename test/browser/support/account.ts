import { randomUUID } from "node:crypto";

import { test as base, expect, type Locator, type Page } from "@playwright/test";

import { mailedCode } from "../../server/stack";
import { openTab } from "./app";

/** Gives each test an address of its own, and on request a second device. */
export const test = base.extend<{ email: string; secondPage: Page }>({
  email: ({ browserName }, provide) =>
    provide(`${browserName}-${randomUUID().slice(0, 8)}@example.com`),
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export function press(within: Page | Locator, name: string | RegExp): Promise<void> {
  return within.getByRole("button", { name, exact: true }).click();
}

export function signInForm(page: Page): Locator {
  return page.getByRole("dialog", { name: "Sign in" });
}

/** Starts from Settings, or from the first step of onboarding. */
export async function askForCode(page: Page, email: string): Promise<void> {
  await press(page, /^Sign in/);
  await signInForm(page).getByLabel("Email").fill(email);
  await press(page, "Send code");
  await expect(page.getByRole("textbox", { name: "Code" })).toBeFocused();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await press(signInForm(page), "Sign in");
}

export async function signIn(page: Page, email: string): Promise<void> {
  await askForCode(page, email);
  await enterCode(page, await mailedCode(email));
  await expect(signInForm(page)).toBeHidden();
}

export async function openAccount(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await press(page, /@example\.com/);
  await expect(page.getByRole("heading", { name: "Account", level: 1 })).toBeVisible();
}
