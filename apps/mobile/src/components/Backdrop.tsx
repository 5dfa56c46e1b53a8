import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/theme";

import { AboveKeyboard } from "./AboveKeyboard";
import { EnteringView } from "./motion/MotionViews";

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
      <EnteringView effect="fade" style={StyleSheet.absoluteFill}>
        <View className={`flex-1 ${isFull ? "bg-card" : "bg-scrim"}`} />
      </EnteringView>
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
          <EnteringView effect="rise" style={size}>
            <View
              onAccessibilityEscape={onDismiss}
              className={`shrink bg-card ${SURFACES[placement]}`}
              style={within}
            >
              {children}
            </View>
          </EnteringView>
        </View>
      </AboveKeyboard>
    </View>
  );
}
