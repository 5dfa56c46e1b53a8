import type { KeyboardEvent, ReactNode, Ref } from "react";
import { Platform, Pressable, type PressableProps, type Role, type View } from "react-native";

import { runAfterPaint } from "@/lib/run-after-paint";

/** In the browser these roles answer to Enter alone, although their users expect Space. */
const SPACE_ROLES: readonly Role[] = ["checkbox", "radio", "switch", "tab", "option"];

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== " ") return;
  event.preventDefault();
  event.currentTarget.click();
}

/** The base of everything that can be pressed. */
export function Tappable({
  role = "button",
  className = "",
  onPress,
  ...props
}: PressableProps & { ref?: Ref<View> }): ReactNode {
  const keys = Platform.OS === "web" && SPACE_ROLES.includes(role) && { onKeyDown: clickOnSpace };

  // For a short touch, a browser applies `:active` together with the click, so a slow `onPress` would
  // delay the pressed state. Native views and mouse input have painted it before the release.
  const handlePress: PressableProps["onPress"] = (event) => {
    const isBrowserTouch =
      Platform.OS === "web" &&
      "pointerType" in event.nativeEvent &&
      event.nativeEvent.pointerType === "touch";
    if (isBrowserTouch) runAfterPaint(() => onPress?.(event));
    else onPress?.(event);
  };

  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${props.disabled ? "opacity-50" : ""} ${className}`}
      onPress={handlePress}
      {...keys}
      {...props}
    />
  );
}
