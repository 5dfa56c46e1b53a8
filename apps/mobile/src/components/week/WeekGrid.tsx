import { WEEKDAYS } from "@hourfern/core/hours";
import type { TimeWindow } from "@hourfern/core/records";
import { DAY_MIN, minutesOf } from "@hourfern/core/time";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "@/lib/use-format";

import { Card } from "../Card";
import { GridText } from "./GridText";
import { WindowBar } from "./WindowBar";

const MORNING_HOUR = 6;
const NAME_WIDTH = 42;
const MARK_WIDTH = 44;
const PHONE_TRACK_WIDTH = 290;

interface Props {
  windows: readonly TimeWindow[];
  onOpen: (window: TimeWindow) => void;
}

export function WeekGrid({ windows, onOpen }: Props): ReactNode {
  const format = useFormat();
  const [trackWidth, setTrackWidth] = useState(PHONE_TRACK_WIDTH);
  // The night is drawn only for those who use it.
  const firstHour = windows.some(({ start }) => minutesOf(start) < MORNING_HOUR * 60)
    ? 0
    : MORNING_HOUR;
  const perMinute = trackWidth / (DAY_MIN - firstHour * 60);
  const placeOf = (minutes: number): number => (minutes - firstHour * 60) * perMinute;
  const step = format.hour12 && 180 * perMinute < MARK_WIDTH ? 6 : 3;
  // "12 AM" is too wide to stand over the last edge.
  const markCount = (24 - firstHour) / step + (format.hour12 ? 0 : 1);
  const marks = Array.from({ length: markCount }, (_, index) => firstHour + index * step);

  return (
    <Card role="group" aria-label="Your week" padded={false} className="gap-[6px] p-[12px]">
      <View
        aria-hidden
        className="h-[18px]"
        style={{ marginLeft: NAME_WIDTH }}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        {marks.map((hour) => (
          <GridText
            key={hour}
            tone="quiet"
            className="absolute text-center"
            style={{ width: MARK_WIDTH, left: placeOf(hour * 60) - MARK_WIDTH / 2 }}
          >
            {format.hour(hour)}
          </GridText>
        ))}
      </View>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} className="flex-row items-center">
          <GridText weight="bold" style={{ width: NAME_WIDTH }}>
            {format.weekday(weekday)}
          </GridText>
          <View className="h-[44px] flex-1 rounded-sm bg-panel">
            {windows
              .filter((window) => window.weekday === weekday)
              .map((window) => (
                <WindowBar
                  key={window.id}
                  window={window}
                  left={placeOf(minutesOf(window.start))}
                  width={(minutesOf(window.end) - minutesOf(window.start)) * perMinute}
                  onPress={() => onOpen(window)}
                />
              ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
