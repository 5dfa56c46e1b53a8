import { expect, test } from "@playwright/test";

import { recordsOf } from "../support/builders";
import { expectAccessible, expectNothingClipped } from "./support/access";
import { openApp } from "./support/app";
import { openEditor } from "./support/editor";
import { blocks, toast } from "./support/plan";

test("20 pasted lines become a plan", async ({ page }) => {
  const markers = ["- ", "3. ", "• ", "[ ] ", ""];
  const lines = Array.from(
    { length: 19 },
    (_, index) => `${markers[index % 5]}Errand no. ${index} 15m`,
  );
  await openApp(page, { records: recordsOf() });
  await openEditor(page);
  await page.getByRole("button", { name: "Add many" }).click();
  await page
    .getByLabel("One task on each line")
    .fill(["This week:", "[x] Post the letter", ...lines, "Call the bank 20 min !high"].join("\n"));
  await expectAccessible(page);
  await page.getByRole("button", { name: "Look over" }).click();
  await expect(page.getByRole("checkbox", { name: "Post the letter" })).not.toBeChecked();
  await expectAccessible(page);
  await expectNothingClipped(page);

  await page.getByRole("button", { name: "Add 20" }).click();

  await expect(page.getByText("0 of 20 done")).toBeVisible();
  await expect(blocks(page).first()).toContainText("Call the bank");
  await toast(page, "Added 20 tasks").getByRole("button", { name: "Undo" }).click();
  await expect(page.getByText("Nothing planned — add a task")).toBeVisible();
});
