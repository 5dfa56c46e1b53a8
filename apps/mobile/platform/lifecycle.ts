import { AppState, type AppStateStatus } from "react-native";

import type { LifecycleService } from "@/services/lifecycle";

function onState(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export const lifecycle: LifecycleService = {
  onResume: (listener) => onState("active", listener),
  onPause: (listener) => onState("background", listener),
};
