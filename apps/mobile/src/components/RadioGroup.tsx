import type { KeyboardEvent, ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function chooseByArrow(event: KeyboardEvent<HTMLElement>): void {
  const step = STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const radios = Array.from(event.currentTarget.querySelectorAll<HTMLElement>("[role=radio]"));
  const next = radios.at(
    (radios.findIndex((radio) => radio === event.target) + step) % radios.length,
  );
  next?.focus();
  next?.click();
}

/** In the browser, the arrow keys move through its radios. */
export function RadioGroup(props: ViewProps): ReactNode {
  const keys = Platform.OS === "web" && { onKeyDown: chooseByArrow };
  return <View role="radiogroup" {...keys} {...props} />;
}
