import { weeklyMinutes, weeklyWindows } from "@hourfern/core/hours";
import { CONTEXTS, type TimeWindow } from "@hourfern/core/records";
import { formatDuration } from "@hourfern/core/time";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ContextChip } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { WeekGrid } from "@/components/week/WeekGrid";
import { WindowList } from "@/components/week/WindowList";
import { WindowSheet } from "@/components/week/WindowSheet";
import { useUndoableEdit } from "@/lib/use-undoable-edit";
import { useEngineState } from "@/state/runtime-context";

import { DaysOff } from "./DaysOff";

export function TimeWindowsScreen(): ReactNode {
  const edit = useUndoableEdit();
  const timeWindow = useEngineState((state) => state.records.timeWindow);
  const windows = weeklyWindows({ timeWindow });
  const [editing, setEditing] = useState<TimeWindow[] | null>(null);

  return (
    <Screen
      title="Time windows"
      back="/settings"
      actions={<Button variant="secondary" icon="add" label="Add" onPress={() => setEditing([])} />}
    >
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {CONTEXTS.map((context) => {
          const minutes = weeklyMinutes(windows, context);
          return (
            <View key={context} className="max-w-full flex-row flex-wrap items-center gap-x-2">
              <ContextChip context={context} />
              <AppText variant="label" tone="quiet">
                {minutes > 0 ? `${formatDuration(minutes)} a week` : "No hours yet"}
              </AppText>
            </View>
          );
        })}
      </View>
      <WeekGrid windows={windows} onOpen={(window) => setEditing([window])} />
      <DaysOff />
      <WindowList title="All windows" windows={windows} onOpen={setEditing} />
      {editing && (
        <WindowSheet
          editing={editing}
          apply={(change, outcome) => edit(change, `Window ${outcome}`)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
