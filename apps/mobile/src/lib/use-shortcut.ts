import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { useEngineState } from "@/state/runtime-context";

function isShortcut(event: KeyboardEvent): boolean {
  if (event.defaultPrevented || event.repeat) return false;
  if (event.ctrlKey || event.metaKey || event.altKey) return false;
  if (event.target instanceof Element && event.target.matches("input, textarea")) return false;
  return document.querySelector("dialog[open]") === null;
}

/** Runs `action` on a bare key press in the browser, unless a field or a dialog has the keyboard. */
export function useShortcut(key: string, action: () => void): void {
  const isOn = useEngineState((state) => state.local.shortcutsOn);
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!isOn || !isShortcut(event) || event.key.toLowerCase() !== key.toLowerCase()) return;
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
