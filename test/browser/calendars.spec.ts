import { expect, test, type Locator, type Page } from "@playwright/test";

import { aTask, recordsOf } from "../support/builders";
import { meeting, vcalendar } from "../support/ics";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp, openTab } from "./support/app";
import { pickFile } from "./support/files";

const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true });

async function expectOnToday(page: Page, ...texts: (string | RegExp)[]): Promise<void> {
  await openTab(page, "Today");
  for (const text of texts) await expect(page.getByRole("main")).toContainText(text);
  await page.getByRole("tab", { name: "Settings" }).click();
}

test.beforeEach(({ page }) =>
  openApp(page, { records: recordsOf({ tasks: [aTask()] }), path: "/settings/calendars" }),
);

test("tasks flow around an appointment as it is added, changed and removed", async ({ page }) => {
  await button(page, "Add appointment").click();
  await page.getByLabel("Start", { exact: true }).fill("10:30");
  await expect(page.getByLabel("End", { exact: true })).toHaveValue("11:30");
  await button(page, "Save").click();
  await expect(page.getByText("Title is required")).toBeVisible();

  await page.getByLabel("Title").fill("Team meeting");
  await page.getByRole("radio", { name: "Weekly" }).click();
  await expectAccessible(page);
  await expectNothingClipped(page);
  await button(page, "Save").click();
  await expectOnToday(page, "Team meeting", /11:30.*12:30/);

  await button(page, /Team meeting.*Every/).click();
  await page.getByLabel("End", { exact: true }).fill("10:15");
  await button(page, "Save").click();
  await expect(page.getByText("End must be after start")).toBeVisible();
  await page.getByLabel("End", { exact: true }).fill("13:00");
  await button(page, "Save").click();
  await expectOnToday(page, /13:00.*14:00/);

  await button(page, /Team meeting.*Every/).click();
  await button(page, "Remove").click();
  await button(page, "Remove appointment").click();
  await expectOnToday(page, /10:00.*11:00/);
});

test("a calendar file blocks time, a newer copy replaces it, and a broken one changes nothing", async ({
  page,
}) => {
  const importFile = (text: string): Promise<void> =>
    pickFile(button(page, "Import an .ics file"), "Work.ics", text);
  await importFile(
    vcalendar(meeting("Workshop", "20270111T1000", "1215", "RRULE:FREQ=DAILY;COUNT=3")),
  );
  await expect(page.getByText(/^3 busy times until .*11 Jan 2028$/)).toBeVisible();
  await expectOnToday(page, "Workshop", /12:15.*13:15/);

  const newer = vcalendar(meeting("Audit", "20270111T1000", "1445"));
  await importFile(newer);
  await expect(page.getByText("Replaced “Work”")).toBeVisible();

  await importFile(newer.slice(0, -30));
  await expect(page.getByRole("alert")).toContainText("cut off or damaged");
  await expectAccessible(page);
  await expectNothingClipped(page);
  await expectOnToday(page, "Audit", /14:45.*15:45/);

  await button(page, "Remove Work").click();
  await button(page, "Remove calendar").click();
  await expectOnToday(page, /10:00.*11:00/);
});
