import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "@/lib/navigation";
import { usePageTitle } from "@/lib/use-page-title";
import { sizes } from "@/theme";

import { AboveKeyboard } from "./AboveKeyboard";
import { DeferredMount } from "./DeferredMount";
import { IconButton } from "./IconButton";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollBody } from "./ScrollBody";

/** Lines a list up with the header, and lets its end scroll clear of the floating button. */
export const LIST_PADDING = { paddingHorizontal: sizes.gutter, paddingBottom: 88 };

interface Props {
  title: string;
  subtitle?: string;
  hideTitle?: boolean;
  actions?: ReactNode;
  /** Shows a back button, which leads here if a link opened the screen. */
  back?: Href;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  /** Uses the whole width, not a column for reading. */
  wide?: boolean;
  floating?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  hideTitle,
  actions,
  back,
  scroll = true,
  wide,
  floating,
  footer,
  children,
}: Props): ReactNode {
  usePageTitle(title);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const column = `w-full self-center ${wide ? "" : "max-w-reading"}`;
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <AboveKeyboard>
        <View className={column}>
          <ScreenHeader
            title={hideTitle ? undefined : title}
            subtitle={subtitle}
            leading={
              back && <IconButton icon="chevron-back" label="Back" onPress={() => goBack(back)} />
            }
            actions={actions}
          />
        </View>
        <DeferredMount>
          {scroll ? (
            <ScrollBody contentContainerClassName="grow">
              <View className={`grow gap-3 pt-1 ${column}`} style={LIST_PADDING}>
                {children}
              </View>
            </ScrollBody>
          ) : (
            <View className={`flex-1 ${column}`}>{children}</View>
          )}
          {footer ? <View className={`gap-2 p-[16px] ${column}`}>{footer}</View> : null}
        </DeferredMount>
        {floating}
      </AboveKeyboard>
    </View>
  );
}
