import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useColors } from "@/lib/use-colors";

import type { Tone } from "./AppText";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the text or button around it carries the meaning. */
export function Icon({ name, size = 22, tone = "quiet" }: Props): ReactNode {
  const colors = useColors();
  const color = tone === "work" || tone === "private" ? colors[`${tone}Ink`] : colors[tone];
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
