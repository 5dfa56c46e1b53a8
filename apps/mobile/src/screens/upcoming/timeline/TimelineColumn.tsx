import type { ReactElement } from "react";
import { View } from "react-native";

import { useFormat } from "@/lib/use-format";

import type { Axis } from "./axis";
import { BlockTile, BusyTile } from "./Tiles";
import { minuteOfDay, type DayColumn } from "./week-layout";

const WINDOW_FILLS = { work: "bg-work/10", private: "bg-private/10" };

interface TimelineColumnProps {
  column: DayColumn;
  axis: Axis;
  now: number;
}

export function TimelineColumn({
  column: { day, windows, placed },
  axis,
  now,
}: TimelineColumnProps): ReactElement {
  const format = useFormat();
  const atNow = day.date === format.today && {
    top: axis.offsetOf(minuteOfDay(now, day, format.zone)),
  };
  return (
    <View role="group" aria-label={format.longDate(day.date)} className="flex-1">
      {windows.map((window) => (
        <View
          key={window.from}
          className={`absolute inset-x-0 rounded-sm opacity-70 ${WINDOW_FILLS[window.context]}`}
          style={axis.boxOf(window)}
        />
      ))}
      {/* Behind the tiles, or it would strike their titles through. */}
      {atNow && (
        <View className="absolute -left-[10px] -right-[4px] h-[2px] bg-accent" style={atNow} />
      )}
      {placed.map(({ entry, lane, lanes, ...stretch }) => {
        const box = axis.boxOf(stretch);
        return (
          <View
            key={entry.key}
            className="absolute py-px"
            style={{ ...box, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` }}
          >
            {entry.kind === "block" ? (
              <BlockTile entry={entry} height={box.height} />
            ) : (
              <BusyTile entry={entry} height={box.height} isNarrow={lanes > 1} />
            )}
          </View>
        );
      })}
      {atNow && (
        <View
          accessible
          role="img"
          aria-label={`Now, ${format.time(now)}`}
          className="absolute -left-[5px] -mt-[5px] h-[12px] w-[12px] rounded-full border-2 border-card bg-accent"
          style={atNow}
        />
      )}
    </View>
  );
}
