import type { LocalState } from "@hourfern/core/device";
import type { Records } from "@hourfern/core/records";
import { expect, type Page } from "@playwright/test";

import { at, MONDAY_10 } from "../../support/builders";
import { storedValuesOf } from "../../support/stored-values";

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1340, height: 820 };

export interface AppOptions {
  /** A wall time in Berlin, at which the clock stands still. Monday at 10:00 by default. */
  at?: string;
  /** What the browser has stored. Without it, this is the first launch. */
  records?: Records;
  local?: Partial<LocalState>;
  path?: string;
}

/** Fills the browser's IndexedDB from a blank page of the app's origin. */
export async function storeInBrowser(
  page: Page,
  records: Records,
  local?: Partial<LocalState>,
): Promise<void> {
  const values = [...(await storedValuesOf(records, local))];
  await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto("/blank");
  await page.unroute("**/blank");
  await page.evaluate(async (entries) => {
    const request = indexedDB.open("hourfern", 1);
    request.onupgradeneeded = () => request.result.createObjectStore("entries");
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction("entries", "readwrite");
    for (const [key, value] of entries) transaction.objectStore("entries").put(value, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, values);
}

export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  if (options.records) await storeInBrowser(page, options.records, options.local);
  await page.clock.setFixedTime(at(options.at ?? MONDAY_10));
  await page.goto(options.path ?? "/");
  await expect(page.getByRole("heading").first()).toBeVisible({ timeout: 30_000 });
}

/** Moves the clock to a wall time in Berlin, and lets the app's minute timer notice. */
export async function moveClock(page: Page, wall: string): Promise<void> {
  await page.clock.setSystemTime(at(wall) - 60_000);
  await page.clock.setFixedTime(at(wall));
  await page.clock.fastForward(60_000);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
  await expect(page.getByRole("heading", { name, level: 1 })).toBeVisible();
}
