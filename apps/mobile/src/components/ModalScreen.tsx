import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useLayout } from "@/lib/use-layout";
import { usePageTitle } from "@/lib/use-page-title";

import { Backdrop } from "./Backdrop";
import { IconButton } from "./IconButton";
import { Layer } from "./Layer";
import { OverlayHost } from "./OverlayHost";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollBody } from "./ScrollBody";

interface Props {
  title: string;
  onClose: () => void;
  /** The main button, at the end of the header. */
  action?: ReactNode;
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  children: ReactNode;
}

function Frame({ title, onClose, action, footer, scroll = true, children }: Props): ReactNode {
  const isPhone = useLayout() === "phone";
  return (
    <Backdrop placement={isPhone ? "full" : "centre"} centredWidth={560} onDismiss={onClose}>
      <View className={`shrink grow ${isPhone ? "" : "px-2 pb-2"}`}>
        <ScreenHeader
          title={title}
          leading={<IconButton icon="close" label="Close" onPress={onClose} />}
          actions={action}
        />
        {scroll ? (
          <ScrollBody contentContainerClassName="grow gap-3 px-[16px] pb-4 pt-1">
            {children}
          </ScrollBody>
        ) : (
          <View className="h-[560px] shrink grow">{children}</View>
        )}
        {footer ? <View className="gap-2 px-[16px] pb-4 pt-2">{footer}</View> : null}
      </View>
    </Backdrop>
  );
}

/** The frame of a modal route: the whole screen on phones, and a dialog on wider screens. */
export function ModalScreen(props: Props): ReactNode {
  usePageTitle(props.title);
  const isFocused = useIsFocused();
  const screen = (
    <>
      <Frame {...props} />
      {isFocused && <OverlayHost />}
    </>
  );

  // Phones present the route as a window of its own, which has its own safe area.
  if (Platform.OS !== "web") return <SafeAreaProvider>{screen}</SafeAreaProvider>;
  return (
    isFocused && (
      <Layer label={props.title} onClose={props.onClose}>
        {screen}
      </Layer>
    )
  );
}
