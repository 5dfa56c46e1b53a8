import { readFile } from "node:fs/promises";

import type { Locator } from "@playwright/test";

/** Presses `button` and gives the text of the file that it downloads. */
export async function download(button: Locator): Promise<string> {
  const [file] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  return readFile(await file.path(), "utf8");
}

/** Presses `button` and answers its file dialog. */
export async function pickFile(button: Locator, name: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}
