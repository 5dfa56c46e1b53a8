import type { ReactNode } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

interface Props {
  label: string;
  /** Escape, or Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A window above the app. It holds the focus, and gives it back when it closes. */
export function Layer({ label, onClose, children }: Props): ReactNode {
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
