import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { useOverlays } from "./overlays";

function isShortcut(event: KeyboardEvent): boolean {
  const isTyping = event.target instanceof Element && event.target.matches("input, textarea");
  const isBehindDialog = useOverlays.getState().hosts.length > 0 || useOverlays.getState().question;
  return !(
    isTyping ||
    isBehindDialog ||
    event.repeat ||
    event.ctrlKey ||
    event.metaKey ||
    event.altKey
  );
}

/** Runs `action` on a bare key press in the browser, unless a field or a dialog has the keyboard. */
export function useShortcut(key: string, action: () => void): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!isShortcut(event) || event.key.toLowerCase() !== key.toLowerCase()) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (Platform.OS !== "web") return;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);
}
