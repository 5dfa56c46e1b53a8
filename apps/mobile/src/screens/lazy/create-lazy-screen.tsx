import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useLoaded } from "@/lib/use-loaded";

import type * as LazyScreens from "./lazy-screens";

export function loadLazyScreens(): Promise<typeof LazyScreens> {
  return import("./lazy-screens");
}

/** A route component that loads the screen `name` on demand. */
export function createLazyScreen(name: keyof typeof LazyScreens): () => ReactNode {
  return function LazyScreen(): ReactNode {
    const { value: screens, failed, retry } = useLoaded(loadLazyScreens);
    if (failed) {
      return (
        <Screen title="Hourfern" back="/">
          <EmptyState
            icon="cloud-offline-outline"
            title="This page could not be loaded"
            message="Check your connection."
            action={{ label: "Try again", onPress: retry }}
          />
        </Screen>
      );
    }
    const LoadedScreen = screens?.[name];
    return LoadedScreen && <LoadedScreen />;
  };
}
