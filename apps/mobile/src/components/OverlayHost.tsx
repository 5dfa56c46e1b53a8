import { useEffect, useId, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { addOverlayHost, useOverlays } from "@/lib/overlays";
import { useLayout } from "@/lib/use-layout";

import { ConfirmDialog } from "./ConfirmDialog";
import { Toast } from "./Toast";

/** On phones a toast stays clear of the tab bar and the floating button. */
const TOAST_BOTTOM = { phone: 140, wide: 24 };

const styles = StyleSheet.create({
  passThrough: { pointerEvents: "box-none", justifyContent: "flex-end" },
});

/**
 * Draws the toast and the open question. Nothing in the root view can show above a native modal,
 * so every modal has a host of its own, and the one in front draws.
 */
export function OverlayHost({ isRoot = false }: { isRoot?: boolean }): ReactNode {
  const id = useId();
  const { toast, question, hosts } = useOverlays();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + TOAST_BOTTOM[useLayout() === "phone" ? "phone" : "wide"];
  useEffect(() => (isRoot ? undefined : addOverlayHost(id)), [id, isRoot]);
  const isInFront = isRoot ? hosts.length === 0 : hosts.at(-1) === id;

  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      >
        <View
          role="status"
          className="items-center px-[16px]"
          style={[styles.passThrough, { marginBottom: bottom }]}
        >
          {isInFront && toast && <Toast toast={toast} />}
        </View>
      </KeyboardAvoidingView>
      {isInFront && question && <ConfirmDialog {...question} />}
    </>
  );
}
