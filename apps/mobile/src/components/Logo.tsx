import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { LOGO_LEAVES, LOGO_LINES, LOGO_STROKE_WIDTH } from "@/lib/logo-shape";
import { useColors } from "@/lib/use-colors";

export function Logo({ size = 56 }: { size?: number }): ReactNode {
  const { accent } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={LOGO_LINES}
        fill="none"
        stroke={accent}
        strokeWidth={LOGO_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={LOGO_LEAVES} fill={accent} />
    </Svg>
  );
}
