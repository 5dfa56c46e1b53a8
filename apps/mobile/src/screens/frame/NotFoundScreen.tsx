import { router } from "expo-router";
import type { ReactNode } from "react";

import { usePageTitle } from "@/lib/use-page-title";
import { useEngineState } from "@/state/runtime-context";

import { FullPageMessage } from "./FullPageMessage";

export function NotFoundScreen(): ReactNode {
  usePageTitle("Page not found");
  const onboarded = useEngineState((state) => state.records.settings.onboarded);
  return (
    <FullPageMessage
      icon="compass-outline"
      title="Page not found"
      message="The link may be old or mistyped."
      action={{
        label: "Go to Today",
        onPress: () => router.replace(onboarded ? "/" : "/onboarding"),
      }}
    />
  );
}
