import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { EdgeInsets } from "react-native-safe-area-context";

interface Props {
  minWidth: number;
  insets: EdgeInsets;
  children: ReactNode;
}

/** The scrolling column that the sidebar and the navigation rail share. */
export function SideNavigation({
  minWidth,
  insets: { top, bottom, left },
  children,
}: Props): ReactNode {
  return (
    <View
      role="navigation"
      className="border-r border-border bg-panel"
      style={{
        minWidth: minWidth + left,
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      <ScrollView contentContainerClassName="grow gap-4 px-[12px] py-5">{children}</ScrollView>
    </View>
  );
}
