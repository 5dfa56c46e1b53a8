import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Linking, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Logo } from "@/components/Logo";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";

const CREDITS = [
  {
    label: "Public holidays",
    hint: "Adapted from date-holidays by commenthol and contributors, CC BY-SA 4.0",
    url: "https://github.com/commenthol/date-holidays",
  },
  {
    label: "Time zones and cities",
    hint: "tzdb by Vincent Voyer, MIT, with data from GeoNames, CC BY 4.0",
    url: "https://github.com/vvo/tzdb",
  },
  {
    label: "Country and state names",
    hint: "Unicode CLDR, Unicode License v3",
    url: "https://cldr.unicode.org",
  },
  {
    label: "Typeface",
    hint: "Inter by the Inter Project Authors, SIL Open Font License 1.1",
    url: "https://github.com/rsms/inter",
  },
  { label: "Icons", hint: "Ionicons by Ionic, MIT", url: "https://github.com/ionic-team/ionicons" },
];

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About" back="/settings">
      <View className="items-center gap-1 py-4">
        <Logo size={88} />
        <AppText variant="heading">Hourfern</AppText>
        <AppText selectable variant="row" tone="quiet">
          Version {Constants.expoConfig?.version}
        </AppText>
      </View>
      <RowGroup title="Privacy">
        <Row
          icon="lock-closed-outline"
          label="Your plan is made on this device"
          hint="Your tasks go to a server only if you sign in. There are no ads and no tracking."
        />
      </RowGroup>
      <RowGroup title="Credits">
        {CREDITS.map(({ url, ...credit }) => (
          <Row
            key={url}
            {...credit}
            trailing={<Icon name="open-outline" size={18} />}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
