// A plain button, because Pressable renders again for each hover, focus and press in the browser.
import type { MouseEvent, ReactNode } from "react";

import { runAfterPaint } from "@/lib/run-after-paint";

import { getTappableClassName, type TappableProps } from "./tappable-props";

export function Tappable({
  onPress,
  accessibilityActions,
  onAccessibilityAction,
  ...props
}: TappableProps): ReactNode {
  // For a short touch, a browser applies `:active` together with the click, so a slow `onPress` would
  // delay the pressed state. With a mouse it is painted before the release.
  function handleClick({ nativeEvent }: MouseEvent): void {
    const isTouch = "pointerType" in nativeEvent && nativeEvent.pointerType === "touch";
    if (isTouch) runAfterPaint(() => onPress?.());
    else onPress?.();
  }

  return (
    <button
      {...props}
      type="button"
      // Without it, Safari does not focus a clicked button.
      tabIndex={0}
      className={getTappableClassName(props)}
      onClick={handleClick}
    />
  );
}
