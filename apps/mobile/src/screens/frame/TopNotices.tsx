import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useEngineState } from "@/state/runtime-context";

import { SaveFailedNotice } from "./SaveFailedNotice";
import { useZoneToOffer, ZoneOffer } from "./ZoneOffer";

/** What concerns every screen stands above them all. */
export function TopNotices({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const saveFailed = useEngineState((state) => state.saveFailed);
  const zone = useZoneToOffer();
  const notice = saveFailed ? <SaveFailedNotice /> : zone !== null && <ZoneOffer zone={zone} />;

  return (
    <View className="flex-1 bg-page">
      {notice && (
        <View
          className="max-h-[40%] border-b border-border bg-panel"
          style={{ paddingTop: insets.top }}
        >
          <ScrollView contentContainerClassName="w-full max-w-reading self-center px-[16px] py-2">
            {notice}
          </ScrollView>
        </View>
      )}
      <SafeAreaInsetsContext value={notice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
