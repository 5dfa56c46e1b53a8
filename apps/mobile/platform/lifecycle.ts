import { AppState } from "react-native";

import type { LifecycleService } from "@/services/lifecycle";

export const lifecycle: LifecycleService = {
  onResume(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};
