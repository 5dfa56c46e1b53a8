import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { VirtualList } from "@/components/list/VirtualList";

import { LineRow, type ChosenLine } from "./LineRow";

interface Props {
  lines: readonly ChosenLine[];
  onChange: (lines: ChosenLine[]) => void;
}

export function LineList({ lines, onChange }: Props): ReactNode {
  const replace = (changed: ChosenLine): void =>
    onChange(lines.map((item) => (item.line === changed.line ? changed : item)));
  return (
    <VirtualList
      items={lines}
      getKey={({ line }) => String(line)}
      renderItem={(item) => <LineRow item={item} onChange={replace} />}
      header={
        <AppText variant="label" tone="quiet" className="pb-2">
          Untick what should stay out. Tap Work or Private to switch.
        </AppText>
      }
    />
  );
}
