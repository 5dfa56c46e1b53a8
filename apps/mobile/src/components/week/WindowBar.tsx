import type { TimeWindow } from "@hourfern/core/records";
import type { WallTime } from "@hourfern/core/time";
import type { ReactNode } from "react";

import { CONTEXT_LABELS } from "@/lib/labels";
import { useFormat } from "@/lib/use-format";

import { Tappable } from "../Tappable";
import { GridText } from "./GridText";

const SURFACES = { work: "border-work bg-work-tint", private: "border-private bg-private-tint" };
const CHARACTER_WIDTH = 7.6;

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
  const hours = `${brief(start, format.hour12)}–${brief(end, format.hour12)}`;
  const name = CONTEXT_LABELS[context];
  const label = [`${name} ${hours}`, hours, name.charAt(0)].find(
    (text) => text.length * CHARACTER_WIDTH <= width,
  );
  return (
    <Tappable
      aria-label={`${format.weekday(weekday, "long")}, ${name}, ${format.wallRange(start, end)}`}
      onPress={onPress}
      className={`absolute inset-y-0 items-center justify-center rounded-sm border ${SURFACES[context]}`}
      style={{ left, width }}
    >
      <GridText weight="semibold" tone={context}>
        {label}
      </GridText>
    </Tappable>
  );
}
