import { createContext, use, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PlainView } from "../PlainElements";
import type { SwipeDirection } from "./swipe-rules";
import { SwipeGesture } from "./SwipeGesture";

const SwipingContext = createContext(false);

/** Wraps a press handler so that it ignores the click with which a browser ends a swipe. */
export function useUnlessSwiping(): (onPress: () => void) => () => void {
  const swiping = use(SwipingContext);
  return (onPress) => () => {
    if (!swiping) onPress();
  };
}

function Backdrop({
  direction,
  label,
}: {
  direction: SwipeDirection;
  label: string;
}): ReactElement {
  const right = direction === "right";
  const tone = right ? "onAccent" : "accent";
  return (
    <View
      aria-hidden
      className={`absolute inset-0 items-center gap-2 rounded-lg px-4 ${right ? "flex-row bg-accent" : "flex-row-reverse border border-border bg-tint"}`}
    >
      <Icon name={right ? "checkmark-done" : "time-outline"} size={22} tone={tone} />
      <AppText variant="row" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

interface SwipeActionsProps extends Record<SwipeDirection, { label: string; run: () => void }> {
  children: ReactNode;
}

/** Follows the finger, and runs the action of that side when let go far enough out. */
export function SwipeActions({ children, ...actions }: SwipeActionsProps): ReactElement {
  const [direction, setDirection] = useState<SwipeDirection | null>(null);
  return (
    <PlainView className={direction ? "overflow-hidden rounded-lg" : ""}>
      {direction && <Backdrop direction={direction} label={actions[direction].label} />}
      <SwipeGesture onDirectionChange={setDirection} onCommit={(side) => actions[side].run()}>
        <SwipingContext value={direction !== null}>{children}</SwipingContext>
      </SwipeGesture>
    </PlainView>
  );
}
