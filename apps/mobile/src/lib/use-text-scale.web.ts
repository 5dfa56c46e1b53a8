import { useState } from "react";

const USUAL_FONT_SIZE = 16;

/** A browser enlarges text through the root font size, and reports no font scale. */
export function useTextScale(): number {
  const [scale] = useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
  );
  return scale;
}
