// global.css animates these by their `data-motion` attribute, off the main thread.
import type { ReactElement } from "react";
import { View } from "react-native";

import type { EnteringViewProps, SlidingViewProps } from "./motion-props";

export function EnteringView({ effect, ...props }: EnteringViewProps): ReactElement {
  const webProps = { dataSet: { motion: effect } };
  return <View {...props} {...webProps} />;
}

export function SlidingView({ offsetX, children }: SlidingViewProps): ReactElement {
  return (
    <div data-motion="slide" style={{ translate: `${offsetX}px` }}>
      {children}
    </div>
  );
}
