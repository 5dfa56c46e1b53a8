import { useDeferredValue, useEffect, useState } from "react";

import { useRuntime } from "@/state/runtime-context";

import { useAppFonts } from "./use-app-fonts";

/**
 * True once the fonts and the stored data have been read. It changes in a deferred render, in which a
 * `DeferredMount` mounts at once, so the first screen appears whole.
 */
export function useIsStarted(): boolean {
  const { engine } = useRuntime();
  const areFontsReady = useAppFonts();

  // False at first even for an open `engine`. If navigators mount in the router's first commit, its
  // first history entry lacks their state, and the browser's Back then remounts every screen.
  const [isDataRead, setDataRead] = useState(false);
  useEffect(() => void engine.open().then(() => setDataRead(true)), [engine]);

  return useDeferredValue(areFontsReady && isDataRead);
}
