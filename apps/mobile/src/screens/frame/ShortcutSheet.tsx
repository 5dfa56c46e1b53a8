import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { ToggleRow } from "@/components/ToggleRow";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { HELP_KEY, SHORTCUTS } from "./shortcut-list";

export function ShortcutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { engine } = useRuntime();
  const isOn = useEngineState((state) => state.local.shortcutsOn);
  return (
    <Sheet title="Keyboard shortcuts" onClose={onClose}>
      <View role="list" className="gap-2">
        {[...SHORTCUTS, { key: HELP_KEY, label: "Show this list" }].map(({ key, label }) => (
          <View key={key} role="listitem" className="flex-row items-center justify-between gap-3">
            <AppText variant="row" className="shrink">
              {label}
            </AppText>
            <View className="min-w-8 items-center rounded-sm border border-b-2 border-border bg-panel px-2 py-1">
              <AppText variant="label" weight="semibold">
                {key}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <RowGroup flat>
        <ToggleRow
          label="Use these shortcuts"
          hint="Turn them off if you dictate or use a screen reader"
          value={isOn}
          onChange={(shortcutsOn) => engine.setLocal({ shortcutsOn })}
        />
      </RowGroup>
    </Sheet>
  );
}
