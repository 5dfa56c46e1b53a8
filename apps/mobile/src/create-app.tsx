import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { preloadAppFonts } from "@/screens/frame/use-app-fonts";
import type { Runtime } from "@/state/runtime";
import { RuntimeContext } from "@/state/runtime-context";

const routes = require.context("./app");

/** The root component, around the runtime that an entry point built from its services. */
export function createApp(runtime: Runtime): () => ReactElement {
  // Reading starts while React is still mounting.
  void runtime.engine.open();
  runtime.account.start();
  preloadAppFonts();

  return function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  };
}
