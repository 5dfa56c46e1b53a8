import type { ReactNode } from "react";

import type { SwipeDirection } from "./swipe-rules";

export interface SwipeGestureProps {
  /** Called with null once the content is back in its place. */
  onDirectionChange: (direction: SwipeDirection | null) => void;
  onCommit: (direction: SwipeDirection) => void;
  children: ReactNode;
}
