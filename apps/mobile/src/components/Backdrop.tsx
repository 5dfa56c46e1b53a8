import { useEffect, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SETTLE } from "@/lib/motion";
import { sizes } from "@/theme";

import { AboveKeyboard } from "./AboveKeyboard";

const RISE = 24;

interface Props {
  placement: "bottom" | "centre";
  maxWidth?: number;
  /** A tap beside the content. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Dims the screen, and lets its content rise into the room that the keyboard leaves. */
export function Backdrop({ placement, maxWidth, onDismiss, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, SETTLE)), [shown]);
  const dimming = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * RISE }],
  }));
  const isCentred = placement === "centre";

  return (
    <View className="flex-1">
      <Animated.View style={[StyleSheet.absoluteFill, dimming]}>
        <View className="flex-1 bg-scrim" />
      </Animated.View>
      <AboveKeyboard>
        <View
          className={`flex-1 items-center overflow-hidden ${isCentred ? "justify-center px-[16px]" : "justify-end"}`}
          style={{
            paddingTop: top + sizes.gutter,
            paddingBottom: isCentred ? bottom + sizes.gutter : 0,
          }}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            className="absolute inset-0 web:cursor-default"
          />
          <Animated.View style={[{ width: "100%", maxWidth, flexShrink: 1 }, rising]}>
            {children}
          </Animated.View>
        </View>
      </AboveKeyboard>
    </View>
  );
}
