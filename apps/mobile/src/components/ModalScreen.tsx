import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { Dimensions, Platform, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useLayout } from "@/lib/use-layout";
import { usePageTitle } from "@/lib/use-page-title";
import { useTextScale } from "@/lib/use-text-scale";

import { Backdrop } from "./Backdrop";
import { IconButton } from "./IconButton";
import { Layer } from "./Layer";
import { OverlayHost } from "./OverlayHost";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollBody } from "./ScrollBody";

/** In a lower frame, as above a keyboard in landscape, a fixed footer would hide the focused field. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 340;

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
  const minHeight = MIN_HEIGHT_FOR_FIXED_FOOTER * useTextScale();
  const [isLow, setIsLow] = useState(() => Dimensions.get("window").height < minHeight);
  const footerScrolls = scroll && isLow;
  return (
    <Backdrop placement={isPhone ? "full" : "centre"} centredWidth={560} onDismiss={onClose}>
      <View
        className={`shrink grow ${isPhone ? "" : "px-2 pb-2"}`}
        onLayout={({ nativeEvent }) => setIsLow(nativeEvent.layout.height < minHeight)}
      >
        <ScreenHeader
          title={title}
          leading={<IconButton icon="close" label="Close" onPress={onClose} />}
          actions={action}
        />
        {scroll ? (
          <ScrollBody contentContainerClassName="grow gap-3 px-[16px] pb-4 pt-1">
            {children}
            {footerScrolls && footer}
          </ScrollBody>
        ) : (
          <View className="h-[560px] shrink grow">{children}</View>
        )}
        {footer && !footerScrolls ? (
          <View className="gap-2 px-[16px] pb-4 pt-2">{footer}</View>
        ) : null}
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
