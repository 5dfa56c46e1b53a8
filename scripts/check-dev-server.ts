// The browser tests use the release build, so this is the only check of the dev entry point.
import { spawn } from "node:child_process";
import { once } from "node:events";
import type { Readable } from "node:stream";

import { chromium, expect } from "@playwright/test";
import { installedChromium } from "@test/browser/support/chromium";
import { createThrowawayDatabase } from "@test/server/throwaway-database";

const BUNDLE_TIMEOUT_MS = 600_000;

function waitForAppUrl(stdout: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    stdout.setEncoding("utf8").on("data", (output: string) => {
      const url = /Open (http:\S+)/.exec(output)?.[1];
      if (url) resolve(url);
    });
    stdout.once("end", () => reject(new Error("The dev server exited without printing its URL")));
  });
}

const database = await createThrowawayDatabase();
const browser = await chromium.launch(installedChromium());
const devServer = spawn(process.execPath, ["--import", "tsx", "dev/server/main.ts"], {
  env: { ...process.env, DATABASE_URL: database.url },
  stdio: ["ignore", "pipe", "inherit"],
});
const exited = once(devServer, "exit");
try {
  const page = await browser.newPage();
  page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
  await page.goto(`${await waitForAppUrl(devServer.stdout)}/?sample-week`);
  for (const name of ["Continue", "Continue", "Start planning"]) {
    await page.getByRole("button", { name }).click();
  }
  await page.getByRole("tab", { name: "Tasks" }).click();
  // The list renders only the rows near its viewport, and their order depends on the weekday.
  await page.getByRole("searchbox").fill("portfolio");
  await page.getByText("Update portfolio").last().waitFor();
  await expect(page.getByRole("heading", { name: "Tasks" })).toHaveCSS("font-size", "30px");
  console.log("The dev server shows the styled app with the sample week");
} finally {
  await browser.close();
  devServer.kill();
  await exited;
  await database.drop();
}
