import { busyCountOf, removeCalendar } from "@hourfern/core/busy";
import type { Calendar } from "@hourfern/core/records";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { countOf } from "@/lib/labels";
import { confirm } from "@/lib/overlays";
import { useFormat } from "@/lib/use-format";
import { useEngineState, useRuntime } from "@/state/runtime-context";

interface Props {
  calendar: Calendar;
  onReplace?: () => void;
  onRemoved?: () => void;
}

export function CalendarRow({
  calendar: { id, name, source, until },
  onReplace,
  onRemoved,
}: Props): ReactNode {
  const { engine } = useRuntime();
  const format = useFormat();
  const months = useEngineState((state) => state.records.busyMonth);

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: `Remove “${name}”?`,
      message:
        "Its times become free for tasks on all your devices. The calendar itself is not changed.",
      confirmLabel: "Remove calendar",
      destructive: true,
    });
    if (!confirmed) return;
    engine.edit(removeCalendar(id));
    onRemoved?.();
  }

  return (
    <Row
      icon={source === "file" ? "document-text-outline" : "phone-portrait-outline"}
      label={name}
      hint={
        until < format.today
          ? `Out of date since ${format.date(until)}`
          : `${countOf(busyCountOf(months, id), "busy time")} until ${format.date(until)}`
      }
      trailing={
        <View className="-mr-2 flex-row">
          {onReplace && (
            <IconButton
              icon="refresh-outline"
              label={`Replace ${name} with a newer file`}
              onPress={onReplace}
            />
          )}
          <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={() => void remove()} />
        </View>
      }
    />
  );
}
