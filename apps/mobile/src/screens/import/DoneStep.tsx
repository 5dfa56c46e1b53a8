import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { countOf } from "@/lib/labels";
import { showToast } from "@/lib/overlays";
import { useAnnouncement } from "@/lib/use-announcement";
import type { Edited } from "@/state/engine";

interface Props {
  added: Edited;
  onRestart: () => void;
}

export function DoneStep({ added, onRestart }: Props): ReactNode {
  const tasks = countOf(added.changes.filter(({ kind }) => kind === "task").length, "task");
  useAnnouncement(`${tasks} added`);

  function undo(): void {
    added.undo();
    onRestart();
    showToast({ message: `Import undone: ${tasks} removed` });
  }

  return (
    <Screen title="Import tasks" back="/settings">
      <EmptyState
        icon="checkmark"
        title={`${tasks} added`}
        message="Your plan is up to date. You can look it over, and come back here to undo the import."
        action={{ label: "See my plan", onPress: () => router.navigate("/") }}
        className="grow"
      />
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button variant="secondary" icon="arrow-undo-outline" label="Undo import" onPress={undo} />
        <Button variant="secondary" label="Import another file" onPress={onRestart} />
      </View>
    </Screen>
  );
}
