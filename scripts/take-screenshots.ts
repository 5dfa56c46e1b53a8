// Rewrites docs/screenshots from the release build and the sample week.
import { mkdir } from "node:fs/promises";
import path from "node:path";

import { tryEdit } from "@hourfern/core/planner";
import { chromium, type BrowserContextOptions, type Page } from "@playwright/test";
import { openApp, openTab, PHONE, TABLET } from "@test/browser/support/app";
import { installedChromium } from "@test/browser/support/chromium";
import { fillEditor, openEditor } from "@test/browser/support/editor";
import { openTask } from "@test/browser/support/tasks";
import { startStack } from "@test/server/stack";
import { BERLIN, momentAt, MONDAY_10, recordsOf } from "@test/support/builders";

import { palettes } from "@/theme";

import { addSampleWeek } from "../dev/sample-week";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../docs/screenshots");
const RENDER_DELAY_MS = 800;
const GAP_PX = 24;
const DETAIL_TASK_TITLE = "Write grant report";

const { records } = tryEdit(recordsOf(), addSampleWeek, momentAt(MONDAY_10));
const stack = await startStack();
const browser = await chromium.launch(installedChromium());

async function openSampleWeek(options: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({
    baseURL: stack.url,
    locale: "en-GB",
    timezoneId: BERLIN,
    ...options,
  });
  await openApp(page, { records, at: "2027-01-11 10:40", local: { askedForReminders: true } });
  return page;
}

async function capturePhoneScreen(
  colorScheme: "light" | "dark",
  navigate?: (page: Page) => Promise<void>,
): Promise<Buffer> {
  const page = await openSampleWeek({ viewport: PHONE, colorScheme });
  await navigate?.(page);
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

async function writePhoneScreenshot(): Promise<void> {
  const images = [
    await capturePhoneScreen("light"),
    await capturePhoneScreen("light", (page) => openTab(page, "Upcoming")),
    await capturePhoneScreen("light", async (page) => {
      await openEditor(page);
      await fillEditor(page, { title: "Send the offer 1h by Fri 5pm !high" });
    }),
    await capturePhoneScreen("dark", (page) => openTask(page, DETAIL_TASK_TITLE)),
  ];
  const imageTags = images.map(
    (image) =>
      `<img style="border-radius:24px" src="data:image/png;base64,${image.toString("base64")}">`,
  );
  const width = images.length * (PHONE.width + GAP_PX) + GAP_PX;
  const page = await browser.newPage({ viewport: { width, height: PHONE.height + 2 * GAP_PX } });
  await page.setContent(
    `<!doctype html><body style="display:flex;gap:${GAP_PX}px;margin:${GAP_PX}px;background:${palettes.light.border}">${imageTags.join("")}`,
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, "phone.png") });
}

async function writeTabletScreenshot(): Promise<void> {
  const page = await openSampleWeek({ viewport: TABLET });
  await openTask(page, DETAIL_TASK_TITLE);
  await openTab(page, "Upcoming");
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, "tablet.png") });
}

try {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writePhoneScreenshot();
  await writeTabletScreenshot();
} finally {
  await browser.close();
  await stack.stop();
}
