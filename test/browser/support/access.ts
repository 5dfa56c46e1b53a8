import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function violationsOf(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Runs axe on what is on screen, and checks the colours again in the dark theme. */
export async function expectAccessible(page: Page): Promise<void> {
  // Polled, since text that is still fading in has no contrast yet.
  await expect.poll(() => violationsOf(new AxeBuilder({ page }).withTags(WCAG_22_AA))).toEqual([]);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect
    .poll(() => violationsOf(new AxeBuilder({ page }).withRules("color-contrast")))
    .toEqual([]);
  await page.emulateMedia({ colorScheme: "light" });
}

/** Runs in the page. Gives the visible text that sticks out of the window or of its control. */
function clippedTexts(): string[] {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));

  return [...document.querySelectorAll("[dir=auto]")]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }))
    .filter(
      (text) => text.textContent && !text.closest("[aria-hidden=true]") && !scrollsSideways(text),
    )
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const frames = [document.body, text.closest("button, [tabindex='0']") ?? document.body];
      return frames
        .map((frame) => frame.getBoundingClientRect())
        .some(({ left, right }) => box.left < left - 1 || box.right > right + 1);
    })
    .map((text) => text.textContent);
}

/** Checks what is on screen at 320 wide, and at the usual width with text at 200%. */
export async function expectNothingClipped(page: Page): Promise<void> {
  const usual = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(() => page.evaluate(clippedTexts)).toEqual([]);
  if (usual) await page.setViewportSize(usual);

  const largeText = await page.addStyleTag({ content: "html { font-size: 200% }" });
  await expect.poll(() => page.evaluate(clippedTexts)).toEqual([]);
  await largeText.evaluate((style: Element) => style.remove());
}
