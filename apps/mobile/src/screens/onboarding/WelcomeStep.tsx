import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Logo } from "@/components/Logo";
import { RowGroup } from "@/components/RowGroup";
import { TimeZoneRow } from "@/components/TimeZoneRow";

const PROMISES = [
  { icon: "flag-outline", text: "Urgent and important things come first." },
  { icon: "home-outline", text: "Work stays out of your private time." },
  { icon: "refresh-outline", text: "Whatever you miss is planned again." },
] as const;

interface Props {
  zone: string;
  onChangeZone: (zone: string) => void;
}

export function WelcomeStep({ zone, onChangeZone }: Props): ReactNode {
  // On a small phone they would push the time zone out of sight.
  const showsPromises = useWindowDimensions().height >= 700;
  return (
    <>
      <View className="grow justify-center gap-8 py-4">
        <View className="items-center gap-2">
          <Logo size={104} />
          <AppText heading={1} variant="title" className="w-full text-center">
            Welcome to Hourfern
          </AppText>
          <AppText tone="quiet" className="text-center">
            You add the tasks. It finds the time.
          </AppText>
        </View>
        {showsPromises && (
          <View className="gap-3 px-2">
            {PROMISES.map(({ icon, text }) => (
              <View key={icon} className="flex-row items-center gap-3">
                <View className="h-[40px] w-[40px] items-center justify-center rounded-full bg-card">
                  <Icon name={icon} size={20} tone="accent" />
                </View>
                <AppText variant="row" className="flex-1">
                  {text}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </View>
      <RowGroup footer="Your days are planned in this time zone.">
        <TimeZoneRow zone={zone} onChange={onChangeZone} />
      </RowGroup>
    </>
  );
}
