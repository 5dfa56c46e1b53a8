import type { Context } from "@hourfern/core/records";
import type { ReactNode } from "react";

import { CONTEXT_LABELS } from "@/lib/labels";

import { AppText } from "./AppText";
import { PlainView } from "./PlainElements";

const SURFACES = {
  accent: "bg-tint",
  work: "bg-work-tint",
  private: "bg-private-tint",
  risk: "bg-risk-tint",
  quiet: "bg-page",
};

export function Badge({
  label,
  tone = "accent",
}: {
  label: string;
  tone?: keyof typeof SURFACES;
}): ReactNode {
  return (
    <PlainView className={`max-w-full rounded-full px-2 py-0.5 ${SURFACES[tone]}`}>
      <AppText variant="caption" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </PlainView>
  );
}

export function ContextChip({ context }: { context: Context }): ReactNode {
  return <Badge label={CONTEXT_LABELS[context]} tone={context} />;
}

/** For a repeat instance that stands for `count` dates, its own included. */
export function CoveredRepeatsBadge({ count }: { count: number }): ReactNode {
  return count > 1 && <Badge tone="quiet" label={`Covers ${count} repeats`} />;
}

export function RiskBadge(): ReactNode {
  return <Badge label="At risk" tone="risk" />;
}
