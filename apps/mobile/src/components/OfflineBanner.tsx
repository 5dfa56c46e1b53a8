import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/lib/use-announcement";
import { useSyncSummary } from "@/lib/use-sync-summary";
import { useEngineState } from "@/state/runtime-context";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const SESSION_LOST = "Signed out · sign in under Settings to sync";

/** A quiet pill for as long as changes can't leave this device. Otherwise it takes no room. */
export function OfflineBanner({ className = "" }: { className?: string }): ReactNode {
  const { condition, icon, line } = useSyncSummary();
  const sessionLost = useEngineState((state) => state.local.sync.sessionLost);
  const isCutOff = condition === "offline" || condition === "stuck";
  useAnnouncement(condition === "offline" ? "Offline" : null);
  if (!isCutOff && !sessionLost) return null;

  return (
    <View
      aria-live="polite"
      className={`max-w-full flex-row items-center gap-1.5 self-start rounded-full border border-border bg-panel px-3 py-1.5 ${className}`}
    >
      <Icon name={icon} size={16} />
      <AppText variant="label" weight="medium" tone="quiet" className="shrink">
        {isCutOff ? line : SESSION_LOST}
      </AppText>
    </View>
  );
}
