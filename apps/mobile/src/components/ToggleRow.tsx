import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "./Icon";
import { SlidingView } from "./motion/MotionViews";
import { Row } from "./Row";

const KNOB_TRAVEL = 18;

function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <View
      className={`w-[46px] items-start rounded-full p-[3px] ${isOn ? "bg-accent" : "bg-outline"}`}
    >
      <SlidingView offsetX={isOn ? KNOB_TRAVEL : 0}>
        <View className="h-[22px] w-[22px] rounded-full bg-card" />
      </SlidingView>
    </View>
  );
}

interface Props {
  icon?: IconName;
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it has one name and a large target. */
export function ToggleRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Toggle isOn={value} />}
      {...row}
    />
  );
}
