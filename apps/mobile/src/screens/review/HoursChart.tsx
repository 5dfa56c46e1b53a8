import type { ReviewDay, WeekReview } from "@hourfern/core/review";
import { formatDuration, weekdayOf } from "@hourfern/core/time";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line, Rect, Text } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { useColors } from "@/lib/use-colors";
import { useFormat } from "@/lib/use-format";
import { fonts, textSizes } from "@/theme";

import { LegendItem } from "./LegendItem";
import { Panel } from "./Panel";

const HEIGHT = 164;
const PLOT = { top: 8, bottom: 140 };
const AXIS_WIDTH = 30;
const MARK = { fontFamily: fonts.regular, fontSize: textSizes.caption[0] };

interface Scale {
  markedHours: number[];
  yOf: (minutes: number) => number;
}

function scaleFor(days: readonly ReviewDay[]): Scale {
  const step = Math.max(1, ...days.map((day) => Math.ceil(day.plannedMin / 120)));
  return {
    markedHours: [0, step, 2 * step],
    yOf: (minutes) => PLOT.bottom - ((PLOT.bottom - PLOT.top) * minutes) / (step * 120),
  };
}

function DayBar({
  day,
  scale: { markedHours, yOf },
}: {
  day: ReviewDay;
  scale: Scale;
}): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const isToday = day.date === format.today;
  const bar = (minutes: number, fill: string, stroke: string): ReactElement | false =>
    minutes > 0 && (
      <Rect
        x="22%"
        width="56%"
        y={yOf(minutes)}
        height={yOf(0) - yOf(minutes)}
        rx={4}
        fill={fill}
        stroke={stroke}
      />
    );
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.longDate(day.date)}: ${formatDuration(day.doneMin)} done of ${formatDuration(day.plannedMin)} planned`}
      className="flex-1"
    >
      <Svg width="100%" height={HEIGHT}>
        {markedHours.map((hours) => (
          <Line
            key={hours}
            x1={0}
            x2="100%"
            y1={yOf(hours * 60)}
            y2={yOf(hours * 60)}
            stroke={colors.border}
          />
        ))}
        {bar(day.plannedMin, colors.tint, colors.outline)}
        {bar(day.doneMin, colors.accent, colors.accent)}
        <Text
          {...MARK}
          x="50%"
          y={HEIGHT - 4}
          textAnchor="middle"
          fill={colors.quiet}
          {...(isToday && { fill: colors.accent, fontFamily: fonts.bold })}
        >
          {format.weekday(weekdayOf(day.date))}
        </Text>
      </Svg>
    </View>
  );
}

export function HoursChart({ week }: { week: WeekReview }): ReactElement {
  const colors = useColors();
  const scale = scaleFor(week.days);
  return (
    <Panel title="Hours per day">
      <View className="flex-row">
        <View aria-hidden>
          <Svg width={AXIS_WIDTH} height={HEIGHT}>
            {scale.markedHours.map((hours) => (
              <Text key={hours} y={scale.yOf(hours * 60) + 4} fill={colors.quiet} {...MARK}>
                {`${hours} h`}
              </Text>
            ))}
          </Svg>
        </View>
        {week.days.map((day) => (
          <DayBar key={day.date} day={day} scale={scale} />
        ))}
      </View>
      {week.plannedMin > 0 ? (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <LegendItem swatch="bg-accent" label={`${formatDuration(week.doneMin)} done`} />
          <LegendItem
            swatch="border border-outline bg-tint"
            label={`${formatDuration(week.plannedMin)} planned`}
          />
        </View>
      ) : (
        <AppText variant="label" tone="quiet">
          Nothing was planned in these days. The hours that you tick off will show here.
        </AppText>
      )}
    </Panel>
  );
}
