import type { BlockEntry } from "@hourfern/core/agenda";
import { formatDuration, MINUTE_MS } from "@hourfern/core/time";
import type { ReactElement } from "react";
import { View, type AccessibilityProps } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BlockBadges } from "@/components/BlockRow";
import { BlockSwipes } from "@/components/BlockSwipes";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useUnlessSwiping } from "@/components/swipe/SwipeActions";
import { Tappable } from "@/components/Tappable";
import { useOpenTask } from "@/lib/navigation";
import { datedLabel } from "@/lib/task-labels";
import { useFormat } from "@/lib/use-format";
import { useTaskActions } from "@/state/task-actions";

interface NowCardProps {
  entry: BlockEntry;
  now: number;
}

function NowSummary({
  entry,
  now,
  ...accessibility
}: NowCardProps & AccessibilityProps): ReactElement {
  const format = useFormat();
  const openTask = useOpenTask();
  const unlessSwiping = useUnlessSwiping();
  const { task, start, end } = entry;
  const running = start <= now;
  const until = (moment: number): string => formatDuration(Math.ceil((moment - now) / MINUTE_MS));
  return (
    <Tappable
      {...accessibility}
      onPress={unlessSwiping(() => openTask(task.id))}
      className="gap-1.5 rounded-lg p-3.5 pb-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Badge label={running ? "Now" : "Soon"} />
        <AppText variant="label" tone="quiet" className="grow">
          {format.timeRange(start, end)}
        </AppText>
        <AppText variant="label" tone="quiet">
          {running ? `${until(end)} left` : `Starts in ${until(start)}`}
        </AppText>
      </View>
      <AppText variant="subheading" className="mt-0.5">
        {task.title}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <BlockBadges entry={entry} />
        {task.deadline && (
          <AppText variant="label" tone="quiet" className="max-w-full">
            {`Due ${datedLabel("deadline", task.deadline, format, { inSentence: true })}`}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

function NowButtons({ entry }: { entry: BlockEntry }): ReactElement {
  const actions = useTaskActions();
  const unlessSwiping = useUnlessSwiping();
  return (
    <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
      <Button
        label="Done"
        icon="checkmark"
        onPress={unlessSwiping(() => actions.finishBlock(entry))}
        className="grow-[2] basis-28"
      />
      <View className="max-w-full grow flex-row flex-wrap gap-2">
        <Button
          label="+15 min"
          variant="secondary"
          onPress={unlessSwiping(() => actions.extend(entry))}
          className="grow"
        />
        <Button
          label="Not now"
          variant="secondary"
          onPress={unlessSwiping(() => actions.notNow(entry))}
          className="grow"
        />
      </View>
    </View>
  );
}

export function NowCard({ entry, now }: NowCardProps): ReactElement {
  return (
    <BlockSwipes entry={entry}>
      {(accessibility) => (
        <Card highlighted padded={false} role="group" aria-label="Current task">
          <NowSummary entry={entry} now={now} {...accessibility} />
          <NowButtons entry={entry} />
        </Card>
      )}
    </BlockSwipes>
  );
}
