import { startTransition, useDeferredValue, useEffect, useState } from "react";

import { useEngineState } from "@/state/runtime-context";

import { useAppFonts } from "./use-app-fonts";

/**
 * True once the fonts and the stored data have been read. It changes in a deferred render, in which a
 * `DeferredMount` mounts at once, so the first screen appears whole.
 */
export function useIsStarted(): boolean {
  const areFontsReady = useAppFonts();
  const isDataRead = useEngineState(({ status }) => status !== "loading");

  // If navigators mount in the router's first commit, its first history entry lacks their state,
  // and the browser's Back then remounts every screen.
  const [isRouterMounted, setRouterMounted] = useState(false);
  useEffect(() => startTransition(() => setRouterMounted(true)), []);

  return useDeferredValue(isRouterMounted && areFontsReady && isDataRead);
}
