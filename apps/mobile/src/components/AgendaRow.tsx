import type { AgendaEntry, BusyEntry } from "@hourfern/core/agenda";
import { formatDuration } from "@hourfern/core/time";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useBusyText } from "@/lib/use-busy-text";

import { AppText } from "./AppText";
import { BlockRow } from "./BlockRow";
import { Icon, type IconName } from "./Icon";

function QuietLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-4 pl-[20px]">
      <Icon name={icon} size={18} tone="quiet" />
      <AppText variant="label" tone="quiet" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

function BusyLine({ entry }: { entry: BusyEntry }): ReactElement {
  const { time, title } = useBusyText(entry);
  return <QuietLine icon="people-outline" text={`${time} · ${title}`} />;
}

export function AgendaRow({ entry }: { entry: AgendaEntry }): ReactElement {
  switch (entry.kind) {
    case "block":
      return <BlockRow entry={entry} />;
    case "busy":
      return <BusyLine entry={entry} />;
    case "gap":
      return <QuietLine icon="leaf-outline" text={`${formatDuration(entry.minutes)} free`} />;
  }
}
