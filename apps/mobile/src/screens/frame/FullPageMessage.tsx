import type { ComponentProps, ReactNode } from "react";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/EmptyState";

/** Stands in for the whole app, so it relies on no navigator and no stored data. */
export function FullPageMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView role="main" className="bg-page" contentContainerClassName="grow justify-center p-4">
      <EmptyState {...props} />
    </ScrollView>
  );
}
