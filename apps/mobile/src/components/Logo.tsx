import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { LOGO_SHAPE } from "@/lib/logo-shape";
import { useColors } from "@/lib/use-colors";

export function Logo({ size = 56 }: { size?: number }): ReactNode {
  const { accent } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO_SHAPE.strokes.map(({ path, width }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={accent}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
