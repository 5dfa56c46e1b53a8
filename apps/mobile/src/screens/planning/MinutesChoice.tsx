import { formatDuration } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ChoiceChips } from "@/components/ChoiceChips";
import type { IconName } from "@/components/Icon";
import { Row } from "@/components/Row";

interface Props {
  icon: IconName;
  label: string;
  hint: string;
  presets: readonly number[];
  /** 0 is "None". */
  value: number;
  onChange: (minutes: number) => void;
}

export function MinutesChoice({ presets, value, onChange, ...row }: Props): ReactNode {
  // A restored backup may hold a value that is not among the presets.
  const options = [...new Set([0, ...presets, value])]
    .sort((one, other) => one - other)
    .map((minutes) => ({
      value: minutes,
      label: minutes === 0 ? "None" : formatDuration(minutes),
    }));
  return (
    <View className="pb-2">
      <Row {...row} />
      <ChoiceChips
        hideLabel
        label={row.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
