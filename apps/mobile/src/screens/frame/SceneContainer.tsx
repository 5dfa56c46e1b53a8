import type { ReactNode } from "react";
import { Platform, View } from "react-native";

interface Props {
  isHidden: boolean;
  children: ReactNode;
}

/**
 * Native navigators hide a covered screen themselves. In the browser it would stay in the tab order,
 * so global.css hides it by this data attribute.
 */
export function SceneContainer({ isHidden, children }: Props): ReactNode {
  const webProps = Platform.OS === "web" && isHidden && { dataSet: { scene: "hidden" } };
  return (
    <View className="flex-1" {...webProps}>
      {children}
    </View>
  );
}
