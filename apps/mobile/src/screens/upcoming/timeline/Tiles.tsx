import { partLabel, type BlockEntry, type BusyEntry } from "@hourfern/core/agenda";
import type { Span } from "@hourfern/core/planner";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, type Tone } from "@/components/AppText";
import { Tappable } from "@/components/Tappable";
import { CONTEXT_LABELS } from "@/lib/labels";
import { useOpenTask, useSelectedTaskId } from "@/lib/navigation";
import { useBusyText } from "@/lib/use-busy-text";
import { useFormat } from "@/lib/use-format";
import { useLayout } from "@/lib/use-layout";
import { useTextScale } from "@/lib/use-text-scale";
import { textSizes } from "@/theme";

const SURFACES = { work: "border-work bg-work-tint", private: "border-private bg-private-tint" };
const TILE_PADDING = 10;
const [, LINE_HEIGHT] = textSizes.caption;

interface TileTextProps {
  title: string;
  /** Left out where the tile fills the day. */
  span?: Span;
  tone: Tone;
  atRisk?: boolean;
  height: number;
}

/** As much as the height allows: the title first, then the warning, then the time. */
function TileText({ title, span, tone, atRisk = false, height }: TileTextProps): ReactElement {
  const textScale = useTextScale();
  const lines = Math.floor((height - TILE_PADDING) / (LINE_HEIGHT * textScale)) - (atRisk ? 1 : 0);
  const showsTime = span && lines > 2;
  const format = useFormat();
  const fitsRange = useLayout() === "split" && !format.hour12;
  return (
    <>
      <AppText
        variant="caption"
        weight="semibold"
        tone={tone}
        numberOfLines={showsTime ? lines - 1 : Math.max(lines, 1)}
      >
        {title}
      </AppText>
      {showsTime && (
        <AppText variant="caption" tone={tone} numberOfLines={1}>
          {fitsRange ? format.timeRange(span.start, span.end) : format.time(span.start)}
        </AppText>
      )}
      {atRisk && (
        <AppText variant="caption" weight="semibold" tone="risk" numberOfLines={1}>
          At risk
        </AppText>
      )}
    </>
  );
}

export function BlockTile({ entry, height }: { entry: BlockEntry; height: number }): ReactElement {
  const { task, part, start, end } = entry;
  const format = useFormat();
  const openTask = useOpenTask();
  const selected = useSelectedTaskId() === task.id;
  const time = format.timeRange(start, end);
  const facts = [
    task.title,
    time,
    CONTEXT_LABELS[task.context],
    task.atRisk && "At risk",
    part && partLabel(part),
  ];
  return (
    <Tappable
      aria-label={facts.filter(Boolean).join(", ")}
      onPress={() => openTask(task.id)}
      className="flex-1 rounded-sm"
    >
      <View
        className={`flex-1 overflow-hidden rounded-sm border-l-[3px] py-[4px] pl-1.5 pr-0.5 ${SURFACES[task.context]}`}
      >
        <TileText
          title={task.title}
          span={entry}
          tone={task.context}
          atRisk={task.atRisk}
          height={height}
        />
      </View>
      {selected && <View className="absolute inset-0 rounded-sm border-2 border-accent" />}
    </Tappable>
  );
}

interface BusyTileProps {
  entry: BusyEntry;
  height: number;
  /** The tile shares its column. Its title gets one line, because wrapping would break words. */
  isNarrow: boolean;
}

export function BusyTile({ entry, height, isNarrow }: BusyTileProps): ReactElement {
  const { title, time } = useBusyText(entry);
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, ${time}`}
      className="flex-1 overflow-hidden rounded-sm border border-dashed border-quiet bg-card px-1.5 py-[3px]"
    >
      <TileText
        title={title}
        span={entry.allDay ? undefined : entry}
        tone="quiet"
        height={isNarrow ? TILE_PADDING + LINE_HEIGHT : height}
      />
    </View>
  );
}
