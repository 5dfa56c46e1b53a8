import type { KeyboardEvent, ReactNode, Ref } from "react";
import { Platform, Pressable, type PressableProps, type Role, type View } from "react-native";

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
  ...props
}: PressableProps & { ref?: Ref<View> }): ReactNode {
  const keys = Platform.OS === "web" && SPACE_ROLES.includes(role) && { onKeyDown: clickOnSpace };
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${props.disabled ? "opacity-50" : ""} ${className}`}
      {...keys}
      {...props}
    />
  );
}
