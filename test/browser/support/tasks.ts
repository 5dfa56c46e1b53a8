import { expect, type Locator, type Page } from "@playwright/test";

export function buttonIn(within: Page | Locator, name: string): Locator {
  return within.getByRole("button", { name, exact: true });
}

/** Text on the screen in front. Those behind it stay in the page. */
export function shownText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** The part of a task's row that opens it. */
export function taskRows(page: Page, title: string): Locator {
  return page.getByRole("button").filter({ has: page.getByText(title, { exact: true }) });
}

export async function openTask(page: Page, title: string): Promise<void> {
  await taskRows(page, title).first().click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}
