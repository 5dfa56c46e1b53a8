import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSyncSummary } from "@/lib/use-sync-summary";
import { useEngineState } from "@/state/runtime-context";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

/** The foot of the sidebar. It leads to the account, or to signing in. */
export function SyncStatus(): ReactNode {
  const { icon, line } = useSyncSummary();
  const signedIn = useEngineState((state) => state.local.sync.signedIn);
  return (
    <Tappable
      role="link"
      onPress={() => router.navigate(signedIn ? "/settings" : "/sign-in")}
      className="min-h-[44px] flex-row items-center gap-2.5 rounded-md bg-panel px-[10px] web:hover:bg-page"
    >
      <Icon name={icon} size={20} />
      {/* No width of its own, so that a long line wraps and does not widen the sidebar. */}
      <AppText variant="label" tone="quiet" className="w-0 grow">
        {line}
      </AppText>
    </Tappable>
  );
}
