import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";

import { confirmDiscard } from "./overlays";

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

  useEffect(() => {
    if (!isDirty || Platform.OS !== "web") return;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", askFirst);
    return () => window.removeEventListener("beforeunload", askFirst);
  }, [isDirty]);

  return (navigate) => {
    mayLeave.current = true;
    navigate();
  };
}
