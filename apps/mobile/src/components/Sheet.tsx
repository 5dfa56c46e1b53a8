import { useEffect, type ReactNode } from "react";
import { Platform, View } from "react-native";

import { useLayout } from "@/lib/use-layout";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { IconButton } from "./IconButton";
import { Layer } from "./Layer";
import { OverlayHost } from "./OverlayHost";
import { ScrollBody } from "./ScrollBody";

interface Props {
  title: string;
  onClose: () => void;
  visible?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** False for a sheet that brings its own list. It then keeps one height. */
  scroll?: boolean;
  children: ReactNode;
}

function Panel({ title, onClose, footer, scroll = true, children }: Props): ReactNode {
  const isPhone = useLayout() === "phone";

  useEffect(() => {
    // The browser's Back would otherwise leave the sheet standing above another screen.
    if (Platform.OS !== "web") return;
    window.addEventListener("popstate", onClose);
    return () => window.removeEventListener("popstate", onClose);
  }, [onClose]);

  return (
    <Backdrop placement={isPhone ? "bottom" : "centre"} centredWidth={480} onDismiss={onClose}>
      <View className="flex-row items-center pl-[16px] pr-[6px] pt-2">
        <AppText heading={2} variant="subheading" className="flex-1">
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {scroll ? (
        <ScrollBody className="grow-0" contentContainerClassName="gap-3 px-[16px] pb-4 pt-2">
          {children}
        </ScrollBody>
      ) : (
        <View className="h-[520px] shrink gap-2 pt-2">{children}</View>
      )}
      {footer ? <View className="gap-2 px-[16px] pb-4 pt-1">{footer}</View> : null}
    </Backdrop>
  );
}

/** A bottom sheet on phones, and a dialog on wider screens. */
export function Sheet({ visible = true, ...props }: Props): ReactNode {
  if (!visible) return null;
  return (
    <Layer label={props.title} onClose={props.onClose}>
      <Panel {...props} />
      <OverlayHost />
    </Layer>
  );
}
