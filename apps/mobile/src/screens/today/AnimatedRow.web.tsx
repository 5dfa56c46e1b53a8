// Reanimated's web layout transitions insert one stylesheet rule per row, and each insertion makes
// the browser recalculate all styles. Inline CSS transitions need no rule.
import type { PropsWithChildren, ReactElement } from "react";

import { motionMs } from "@/theme";

type RowOffsets = ReadonlyMap<HTMLElement, number>;

/**
 * Fades new rows in, and moves the others from their previous offset. It avoids `Element.animate`,
 * after which Chromium can keep the inert state that a row had under a modal dialog.
 */
function animateRows(
  container: HTMLElement,
  previousOffsets: RowOffsets,
  offsets: RowOffsets,
): void {
  const changedRows = [...offsets].filter(([row, offset]) => previousOffsets.get(row) !== offset);
  for (const [row, offset] of changedRows) {
    const previousOffset = previousOffsets.get(row);
    row.style.cssText =
      previousOffset === undefined ? "opacity: 0" : `translate: 0 ${previousOffset - offset}px`;
  }
  // Reading the layout commits the start values.
  container.getBoundingClientRect();
  for (const [row] of changedRows) {
    row.style.cssText = `transition: opacity ${motionMs.enter}ms, translate ${motionMs.enter}ms`;
    row.ontransitionend = () => row.removeAttribute("style");
  }
}

/** Animates the children of `container` after each DOM change in it. Returns the cleanup function. */
function observeRows(container: HTMLDivElement): () => void {
  let previousOffsets: RowOffsets | undefined;
  let frameId = 0;

  function animateChanges(): void {
    const rows = [...container.children] as HTMLElement[];
    const offsets = new Map(rows.map((row) => [row, row.offsetTop]));
    if (previousOffsets && !matchMedia("(prefers-reduced-motion: reduce)").matches) {
      animateRows(container, previousOffsets, offsets);
    }
    previousOffsets = offsets;
  }

  function scheduleFrame(): void {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(animateChanges);
  }

  const observer = new MutationObserver(scheduleFrame);
  observer.observe(container, { childList: true, subtree: true });
  window.addEventListener("resize", scheduleFrame);
  scheduleFrame();
  return () => {
    observer.disconnect();
    window.removeEventListener("resize", scheduleFrame);
    cancelAnimationFrame(frameId);
  };
}

export function AnimatedRowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <div ref={observeRows} className="relative flex flex-col gap-3">
      {children}
    </div>
  );
}

export function AnimatedRow({ children }: PropsWithChildren): ReactElement {
  return <div className="flex flex-col">{children}</div>;
}
