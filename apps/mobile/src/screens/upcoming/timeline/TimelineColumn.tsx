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
  return (
    <View role="group" aria-label={format.longDate(day.date)} className="flex-1">
      {windows.map((window) => (
        <View
          key={window.from}
          className={`absolute inset-x-0 rounded-sm opacity-70 ${WINDOW_FILLS[window.context]}`}
          style={axis.boxOf(window)}
        />
      ))}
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
              <BusyTile entry={entry} height={box.height} />
            )}
          </View>
        );
      })}
      {day.date === format.today && (
        <View
          role="img"
          aria-label={`Now, ${format.time(now)}`}
          className="pointer-events-none absolute -left-[4px] right-0 -mt-[4px] flex-row items-center"
          style={{ top: axis.offsetOf(minuteOfDay(now, day, format.zone)) }}
        >
          <View className="h-[8px] w-[8px] rounded-full bg-accent" />
          <View className="h-[1.5px] flex-1 bg-accent/70" />
        </View>
      )}
    </View>
  );
}
