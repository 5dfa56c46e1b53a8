import type { ListItem } from "@hourfern/core/capture";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ContextChip } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { describeDraft } from "@/lib/describe-draft";
import { CONTEXT_LABELS } from "@/lib/labels";
import { useFormat } from "@/lib/use-format";

export interface ChosenLine extends ListItem {
  chosen: boolean;
}

const DOUBTS = { done: "Already ticked off", heading: "Looks like a heading" };

interface Props {
  item: ChosenLine;
  onChange: (item: ChosenLine) => void;
}

export function LineRow({ item, onChange }: Props): ReactNode {
  const format = useFormat();
  const { line, draft, doubt, error, chosen } = item;
  const otherContext = draft.context === "work" ? "private" : "work";
  const details = doubt && !chosen ? DOUBTS[doubt] : describeDraft(draft, format);
  return (
    <View className="flex-row border-t border-border">
      <Tappable
        role="checkbox"
        aria-checked={chosen}
        aria-disabled={error !== null}
        onPress={() => onChange({ ...item, chosen: !chosen && error === null })}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2"
      >
        <Icon
          name={error ? "alert-circle" : chosen ? "checkbox" : "square-outline"}
          size={24}
          tone={error ? "risk" : chosen ? "accent" : "quiet"}
        />
        <View className="flex-1">
          <AppText weight="medium" tone={chosen ? "ink" : "quiet"}>
            {draft.title}
          </AppText>
          <AppText variant="label" tone={error ? "risk" : "quiet"}>
            {error ? `Line ${line}: ${error}` : details}
          </AppText>
        </View>
      </Tappable>
      {chosen && (
        <Tappable
          aria-label={`${CONTEXT_LABELS[draft.context]}: make ${draft.title} ${otherContext}`}
          onPress={() => onChange({ ...item, draft: { ...draft, context: otherContext } })}
          className="min-w-[72px] items-end justify-center"
        >
          <ContextChip context={draft.context} />
        </Tappable>
      )}
    </View>
  );
}
