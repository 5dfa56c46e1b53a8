import { useEffect, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ENTER_TIMING } from "@/lib/motion";
import { sizes } from "@/theme";

import { AboveKeyboard } from "./AboveKeyboard";

const RISE = 24;

const SURFACES = {
  full: "grow",
  bottom: "rounded-t-xl",
  centre: "rounded-xl border border-border",
};

interface Props {
  /** It may change while a tablet turns. The content stays mounted, with what was typed into it. */
  placement: keyof typeof SURFACES;
  centredWidth: number;
  /** A tap beside the content. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Dims the screen, and lets a card rise into the room that the keyboard leaves. */
export function Backdrop({ placement, centredWidth, onDismiss, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isFull = placement === "full";
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, ENTER_TIMING)), [shown]);
  const dimming = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * RISE }],
  }));

  const { gutter } = sizes;
  const { around, within } = {
    full: { around: {}, within: { paddingTop: top, paddingBottom: bottom } },
    bottom: { around: { paddingTop: top + gutter }, within: { paddingBottom: bottom } },
    centre: {
      around: {
        paddingHorizontal: gutter,
        paddingTop: top + gutter,
        paddingBottom: bottom + gutter,
      },
      within: {},
    },
  }[placement];
  const size = {
    width: "100%",
    maxWidth: placement === "centre" ? centredWidth : "100%",
    flexGrow: isFull ? 1 : 0,
    flexShrink: 1,
  } as const;

  return (
    <View className="flex-1">
      <Animated.View style={[StyleSheet.absoluteFill, dimming]}>
        <View className={`flex-1 ${isFull ? "bg-card" : "bg-scrim"}`} />
      </Animated.View>
      <AboveKeyboard>
        <View
          className={`flex-1 items-center overflow-hidden ${placement === "centre" ? "justify-center" : "justify-end"}`}
          style={around}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            className="absolute inset-0 web:cursor-default"
          />
          <Animated.View style={[size, rising]}>
            <View
              onAccessibilityEscape={onDismiss}
              className={`shrink bg-card ${SURFACES[placement]}`}
              style={within}
            >
              {children}
            </View>
          </Animated.View>
        </View>
      </AboveKeyboard>
    </View>
  );
}
