import type { Context, Edit, TimeWindow } from "@hourfern/core/records";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { WeekGrid } from "@/components/week/WeekGrid";
import { WindowList } from "@/components/week/WindowList";
import { WindowSheet } from "@/components/week/WindowSheet";
import { CONTEXT_LABELS } from "@/lib/labels";

const QUESTIONS: Record<Context, string> = {
  work: "When do you work?",
  private: "When is your own time?",
};

interface Props {
  context: Context;
  windows: readonly TimeWindow[];
  apply: (edit: Edit) => void;
}

export function HoursStep({ context, windows, apply }: Props): ReactNode {
  const [editing, setEditing] = useState<TimeWindow[] | null>(null);
  const own = windows.filter((window) => window.context === context);
  return (
    <>
      <View className="gap-1">
        <AppText heading={1} variant="title">
          {QUESTIONS[context]}
        </AppText>
        <AppText variant="row" tone="quiet">
          {own.length > 0
            ? `${CONTEXT_LABELS[context]} tasks are planned only in these hours. Change them now, or later in Settings.`
            : `Without a window, ${context} tasks can’t be planned. Add one now, or later in Settings.`}
        </AppText>
      </View>
      <WindowList windows={own} onOpen={setEditing} />
      <WeekGrid windows={windows} onOpen={(window) => setEditing([window])} />
      {editing && (
        <WindowSheet
          editing={editing}
          context={context}
          apply={apply}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
