import type { Locator, Page } from "@playwright/test";

interface WindowInput {
  context?: "Work" | "Private";
  /** Each is toggled. */
  days?: string[];
  start: string;
  end: string;
}

/** Fills the open window sheet and presses Save. Gives the sheet, which stays open on an error. */
export async function saveWindow(
  page: Page,
  { context, days = [], start, end }: WindowInput,
): Promise<Locator> {
  const sheet = page.getByRole("dialog", { name: "window" });
  if (context) await sheet.getByRole("radio", { name: context }).click();
  for (const name of days) await sheet.getByRole("checkbox", { name }).click();
  await sheet.getByLabel("Start").fill(start);
  await sheet.getByLabel("End").fill(end);
  await sheet.getByRole("button", { name: "Save" }).click();
  return sheet;
}
