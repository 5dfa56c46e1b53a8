import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { DeferredMount } from "@/components/DeferredMount";
import { preloadAppFonts } from "@/screens/frame/use-app-fonts";
import type { Runtime } from "@/state/runtime";
import { RuntimeContext } from "@/state/runtime-context";

const routes = require.context("./app");

/** The root component, around the runtime that an entry point built from its services. */
export function createApp(runtime: Runtime): () => ReactElement {
  void preventAutoHideAsync();
  void runtime.engine.open();
  preloadAppFonts();

  return function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        {/* An interruptible first render lets the storage read proceed at the same time. */}
        <DeferredMount>
          <ExpoRoot context={routes} />
        </DeferredMount>
      </RuntimeContext>
    );
  };
}
