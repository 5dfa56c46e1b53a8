/** Calls `callback` after the next frame has been painted. */
export function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
}
