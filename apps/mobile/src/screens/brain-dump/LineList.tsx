import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";

import { LineRow, type ChosenLine } from "./LineRow";

interface Props {
  lines: readonly ChosenLine[];
  onChange: (lines: ChosenLine[]) => void;
}

export function LineList({ lines, onChange }: Props): ReactNode {
  const replace = (changed: ChosenLine): void =>
    onChange(lines.map((item) => (item.line === changed.line ? changed : item)));
  return (
    <FlashList
      data={lines}
      keyExtractor={({ line }) => String(line)}
      renderItem={({ item }) => <LineRow item={item} onChange={replace} />}
      contentContainerStyle={{ paddingHorizontal: 16 }}
      ListHeaderComponent={
        <AppText variant="label" tone="quiet" className="pb-2">
          Untick what should stay out. Tap Work or Private to switch.
        </AppText>
      }
    />
  );
}
