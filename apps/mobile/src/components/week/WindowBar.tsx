import type { TimeWindow } from "@hourfern/core/records";
import type { WallTime } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CONTEXT_LABELS } from "@/lib/labels";
import { useFormat } from "@/lib/use-format";

import { Tappable } from "../Tappable";
import { GridText } from "./GridText";

const SURFACES = { work: "border-work bg-work-tint", private: "border-private bg-private-tint" };
const CHARACTER_WIDTH = 7.6;
const NARROWEST_TARGET = 24;

/** "09" and "17:30", or "9" and "5:30": the axis tells the half of the day. */
function brief(time: WallTime, hour12: boolean): string {
  const hour = time.slice(0, 2);
  return `${hour12 ? Number(hour) % 12 || 12 : hour}${time.endsWith(":00") ? "" : time.slice(2)}`;
}

interface Props {
  window: TimeWindow;
  left: number;
  width: number;
  onPress: () => void;
}

export function WindowBar({
  window: { weekday, start, end, context },
  left,
  width,
  onPress,
}: Props): ReactNode {
  const format = useFormat();
  const className = `absolute inset-y-0 items-center justify-center rounded-sm border ${SURFACES[context]}`;
  // A sliver can't be hit. The list of windows opens it.
  if (width < NARROWEST_TARGET) return <View className={className} style={{ left, width }} />;

  const hours = `${brief(start, format.hour12)}–${brief(end, format.hour12)}`;
  const label = [`${CONTEXT_LABELS[context]} ${hours}`, hours].find(
    (text) => text.length * CHARACTER_WIDTH <= width,
  );
  return (
    <Tappable
      aria-label={`${format.weekday(weekday, "long")}, ${CONTEXT_LABELS[context]}, ${format.wallRange(start, end)}`}
      onPress={onPress}
      className={className}
      style={{ left, width }}
    >
      <GridText weight="semibold" tone={context}>
        {label}
      </GridText>
    </Tappable>
  );
}
