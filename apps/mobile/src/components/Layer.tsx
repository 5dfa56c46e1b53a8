import type { ReactNode } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { LayerProps } from "./layer-props";

/** A window above the app. It holds the focus, and gives it back when it closes. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}
