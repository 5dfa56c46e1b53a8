import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useLayout } from "@/lib/use-layout";
import { useReducedMotion } from "@/lib/use-reduced-motion";
import { useEngineState } from "@/state/runtime-context";

import { OPAQUE_ROUTE_OPTIONS, StackScene } from "./StackScene";

export function RootStack(): ReactNode {
  const onboarded = useEngineState((state) => state.records.settings.onboarded);
  const isPhone = useLayout() === "phone";
  const isStill = useReducedMotion();
  // Transparent at every size, since a screen can't change its presentation when a tablet turns.
  const modal = {
    presentation: "transparentModal",
    animation: isPhone && !isStill ? "slide_from_bottom" : "fade",
  } as const;

  return (
    <Stack
      screenLayout={({ route, children }) => (
        <StackScene routeKey={route.key}>{children}</StackScene>
      )}
      screenOptions={{ headerShown: false, animation: isStill ? "fade" : "default" }}
    >
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="task/[id]" options={OPAQUE_ROUTE_OPTIONS} />
        <Stack.Screen name="review" options={OPAQUE_ROUTE_OPTIONS} />
        <Stack.Screen name="editor" options={modal} />
        <Stack.Screen name="brain-dump" options={modal} />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Screen name="sign-in" options={modal} />
    </Stack>
  );
}
