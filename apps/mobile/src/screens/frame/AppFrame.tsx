import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";

import { OverlayHost } from "@/components/OverlayHost";
import { GestureRoot } from "@/components/swipe/SwipeGesture";
import { useColors } from "@/lib/use-colors";
import { useEngineState } from "@/state/runtime-context";
import { palettes } from "@/theme";

import { RootStack } from "./RootStack";
import { StorageProblem } from "./StorageProblem";
import { TopNotices } from "./TopNotices";
import { useDeferredStartup } from "./use-deferred-startup";
import { useIsStarted } from "./use-is-started";

export function AppFrame(): ReactNode {
  const colors = useColors();
  const status = useEngineState((state) => state.status);
  const isStarted = useIsStarted();
  useDeferredStartup(isStarted);

  // Here and not in a screen, because a link can open any of them first.
  useEffect(() => {
    if (isStarted) hideSplash();
  }, [isStarted]);
  // The window shows through while a tablet turns.
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);

  if (!isStarted || status === "loading") return null;
  const base = colors === palettes.dark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.page, primary: colors.accent },
  };
  return (
    <GestureRoot>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        {status === "ready" ? (
          <TopNotices>
            <RootStack />
          </TopNotices>
        ) : (
          <StorageProblem status={status} />
        )}
        <OverlayHost isRoot />
      </ThemeProvider>
    </GestureRoot>
  );
}
