import { partLabel, type BlockEntry } from "@hourfern/core/agenda";
import type { ReactElement } from "react";

import { useFormat } from "@/lib/use-format";
import { useLayout } from "@/lib/use-layout";
import { useTaskActions } from "@/state/task-actions";

import { AppText } from "./AppText";
import { ContextChip, CoveredRepeatsBadge, RiskBadge } from "./Badge";
import { BlockSwipes } from "./BlockSwipes";
import { Button } from "./Button";
import { useUnlessSwiping } from "./swipe/SwipeActions";
import { TaskCard } from "./TaskCard";

interface BlockProps {
  entry: BlockEntry;
}

export function BlockBadges({ entry: { task, part } }: BlockProps): ReactElement {
  return (
    <>
      <ContextChip context={task.context} />
      {task.atRisk && <RiskBadge />}
      <CoveredRepeatsBadge count={task.covers} />
      {part && (
        <AppText variant="label" tone="quiet">
          {partLabel(part)}
        </AppText>
      )}
    </>
  );
}

function NotNowButton({ entry }: BlockProps): ReactElement {
  const actions = useTaskActions();
  const unlessSwiping = useUnlessSwiping();
  return (
    <Button
      variant="plain"
      label="Not now"
      aria-label={`Not now: ${entry.task.title}`}
      onPress={unlessSwiping(() => actions.notNow(entry))}
      className="mr-2"
    />
  );
}

export function BlockRow({ entry }: BlockProps): ReactElement {
  const actions = useTaskActions();
  const format = useFormat();
  const roomy = useLayout() !== "phone";
  const { task, part } = entry;
  return (
    <BlockSwipes entry={entry}>
      {(accessibility) => (
        <TaskCard
          {...accessibility}
          task={task}
          checked={false}
          tickLabel={`Done: ${task.title}${part ? `, ${partLabel(part)}` : ""}`}
          onTick={() => actions.finishBlock(entry)}
          trailing={roomy && <NotNowButton entry={entry} />}
        >
          <AppText variant="label" tone="quiet">
            {format.timeRange(entry.start, entry.end)}
          </AppText>
          <BlockBadges entry={entry} />
        </TaskCard>
      )}
    </BlockSwipes>
  );
}
