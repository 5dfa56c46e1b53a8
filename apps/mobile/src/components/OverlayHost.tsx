import { useEffect, useId, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { addOverlayHost, useOverlays } from "@/lib/overlays";
import { useLayout } from "@/lib/use-layout";
import { sizes } from "@/theme";

import { ConfirmDialog } from "./ConfirmDialog";
import { Toast } from "./Toast";

/** On phones a toast stays clear of the tab bar and the floating button. */
const ABOVE_TABS = 140;

const NAVIGATION_WIDTHS = { phone: 0, rail: sizes.rail, split: sizes.sidebar };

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
  const layout = useLayout();
  const isPhone = layout === "phone";
  const toastLayout = {
    // Start alignment keeps the toast off the task panel's buttons.
    alignItems: isRoot && !isPhone ? "flex-start" : "center",
    marginBottom: insets.bottom + (isPhone ? ABOVE_TABS : sizes.gutter),
    marginLeft: isRoot ? insets.left + NAVIGATION_WIDTHS[layout] : 0,
  } as const;
  useEffect(() => (isRoot ? undefined : addOverlayHost(id)), [id, isRoot]);
  const isInFront = isRoot ? hosts.length === 0 : hosts.at(-1) === id;

  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      >
        <View role="status" className="px-[16px]" style={[styles.passThrough, toastLayout]}>
          {isInFront && toast && <Toast toast={toast} />}
        </View>
      </KeyboardAvoidingView>
      {isInFront && question && <ConfirmDialog {...question} />}
    </>
  );
}
