import { expect, type Locator, type Page } from "@playwright/test";

const TIME_RANGE = /\d\d:\d\d–\d\d:\d\d/;

/** The blocks on screen from top to bottom, the Now card included. */
export function blocks(page: Page): Locator {
  return page.getByRole("button", { name: TIME_RANGE });
}

export function block(page: Page, title: string): Locator {
  return blocks(page).filter({ hasText: title });
}

export function toast(page: Page, text: string): Locator {
  return page.getByRole("status").filter({ hasText: text });
}

export async function centreOf(target: Locator): Promise<{ x: number; y: number }> {
  // A trial waits until the row has stopped gliding.
  await target.hover({ trial: true });
  await expect(target).toBeVisible();
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Drags a finger from the centre of `target`. Positive distances go right and down. */
export async function swipe(target: Locator, distanceX: number, distanceY = 0): Promise<void> {
  const { x, y } = await centreOf(target);
  const input = await target.page().context().newCDPSession(target.page());
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (let step = 1; step <= 8; step++) {
    const touchPoints = [{ x: x + (distanceX * step) / 8, y: y + (distanceY * step) / 8 }];
    await input.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await input.detach();
}
