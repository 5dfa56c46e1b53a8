// Reanimated's web layout transitions insert one stylesheet rule per row, and each insertion makes
// the browser recalculate all styles. The Web Animations API needs no rule.
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { motionMs } from "@/theme";

const TIMING = { duration: motionMs.enter, easing: "ease-out" };

function animateRow(row: HTMLElement, previousTop: number | undefined, top: number): void {
  if (previousTop === undefined) row.animate({ opacity: [0, 1] }, TIMING);
  else if (previousTop !== top)
    row.animate({ translate: [`0 ${previousTop - top}px`, "0 0"] }, TIMING);
}

/** Animates the children of `container` after each DOM change in it. Returns the cleanup function. */
function observeRows(container: HTMLDivElement): () => void {
  let previousTops: Map<HTMLElement, number> | undefined;
  let frameId = 0;

  function animateChanges(): void {
    const rows = [...container.children] as HTMLElement[];
    const tops = new Map(rows.map((row) => [row, row.offsetTop]));
    if (previousTops && !matchMedia("(prefers-reduced-motion: reduce)").matches) {
      for (const [row, top] of tops) animateRow(row, previousTops.get(row), top);
    }
    previousTops = tops;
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
    <div ref={observeRows} className="contents">
      {children}
    </div>
  );
}

export function AnimatedRow({ children }: PropsWithChildren): ReactElement {
  return <View>{children}</View>;
}
