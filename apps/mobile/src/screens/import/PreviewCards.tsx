import type { ImportDefaults, KeyedTask, SkippedItem } from "@hourfern/core/imports";
import { EMPTY_TASK_DRAFT } from "@hourfern/core/records";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ContextChip } from "@/components/Badge";
import { Card } from "@/components/Card";
import { describeDraft } from "@/lib/describe-draft";
import { useFormat } from "@/lib/use-format";

export function IncomingCard({
  task,
  defaults,
}: {
  task: KeyedTask;
  defaults: ImportDefaults;
}): ReactNode {
  const format = useFormat();
  const draft = { ...EMPTY_TASK_DRAFT, ...defaults, ...task.draft };
  return (
    <Card className="mb-2 gap-1">
      <AppText variant="row" weight="semibold">
        {draft.title}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <ContextChip context={draft.context} />
        <AppText variant="label" tone="quiet" className="shrink">
          {describeDraft(draft, format)}
        </AppText>
      </View>
      {task.remarks.map((remark) => (
        <AppText key={remark} variant="caption" tone="quiet">
          {remark}
        </AppText>
      ))}
    </Card>
  );
}

export function SkippedCard({ item: { place, title, reason } }: { item: SkippedItem }): ReactNode {
  return (
    <Card className="mb-2 gap-1">
      {title ? <AppText variant="row">{title}</AppText> : null}
      <AppText variant="label" tone="quiet">
        {place} · {reason}
      </AppText>
    </Card>
  );
}
