import type { Context, Priority } from "@hourfern/core/records";
import { expect, type Locator, type Page } from "@playwright/test";

export interface TaskInput {
  title?: string;
  notes?: string;
  context?: Context;
  /** In minutes. */
  duration?: number;
  priority?: Priority;
  importance?: number;
  /** "2027-01-15" or "2027-01-15 17:00". */
  deadline?: string;
  splittable?: boolean;
}

export function editorOf(page: Page): Locator {
  return page.getByRole("dialog", { name: /^(New|Edit) task$/ });
}

export function choiceIn(within: Locator, group: string, label: string): Locator {
  return within
    .getByRole("radiogroup", { name: group, exact: true })
    .getByRole("radio", { name: new RegExp(`^${label}$`, "i") });
}

export async function pickDate(
  page: Page,
  row: "Deadline" | "Earliest start",
  wall: string,
): Promise<void> {
  await editorOf(page).getByRole("button", { name: row }).click();
  const sheet = page.getByRole("dialog", { name: row });
  await sheet.getByLabel("Date", { exact: true }).fill(wall.slice(0, 10));
  if (wall.length > 10) await sheet.getByLabel("Time", { exact: true }).fill(wall.slice(11));
  await sheet.getByRole("button", { name: "Done" }).click();
}

/** Sets the given fields in the open editor, and leaves the others. */
export async function fillEditor(page: Page, input: TaskInput): Promise<void> {
  const editor = editorOf(page);
  if (input.title !== undefined) await editor.getByLabel("Title").fill(input.title);
  if (input.notes !== undefined) await editor.getByLabel("Notes").fill(input.notes);
  if (input.context) await choiceIn(editor, "Context", input.context).click();
  if (input.duration !== undefined) {
    await choiceIn(editor, "Duration", "Other").click();
    await editor.getByLabel("Duration in minutes").fill(String(input.duration));
  }
  if (input.priority) await choiceIn(editor, "Priority", input.priority).click();
  if (input.importance) await choiceIn(editor, "Importance", String(input.importance)).click();
  if (input.deadline) await pickDate(page, "Deadline", input.deadline);
  if (input.splittable !== undefined) {
    await editor.getByRole("switch", { name: "Can be split" }).setChecked(input.splittable);
  }
}

export async function openEditor(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Add task", exact: true }).first().click();
}

export async function pressSave(page: Page): Promise<void> {
  await editorOf(page).getByRole("button", { name: "Save", exact: true }).click();
}

export async function saveEditor(page: Page): Promise<void> {
  await pressSave(page);
  await expect(editorOf(page)).toBeHidden();
}

/** Adds a task through the "+" of the current tab. */
export async function addTask(page: Page, input: TaskInput & { title: string }): Promise<void> {
  await openEditor(page);
  await fillEditor(page, input);
  await saveEditor(page);
}
