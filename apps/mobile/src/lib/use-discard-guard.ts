import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";

import { goBack } from "./navigation";
import { confirmDiscard } from "./overlays";

/** A reload and the browser's Back both bypass the navigator. Gives the function that stops it. */
function guardPage(onBack: () => void): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  const takeBack = (event: NavigateEvent): void => {
    if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };
  window.addEventListener("beforeunload", (event) => event.preventDefault(), options);
  if ("navigation" in window) window.navigation.addEventListener("navigate", takeBack, options);
  return () => listening.abort();
}

/**
 * Asks before a screen with unsaved input closes, however it is closed. After saving, leave
 * through the returned function, which skips the question.
 */
export function useDiscardGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (mayLeave.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  useEffect(
    () => (isDirty && Platform.OS === "web" ? guardPage(() => goBack("/")) : undefined),
    [isDirty],
  );

  return (navigate) => {
    mayLeave.current = true;
    navigate();
  };
}
