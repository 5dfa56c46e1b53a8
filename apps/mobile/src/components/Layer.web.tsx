import {
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
} from "react";
import { createPortal } from "react-dom";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { LayerProps } from "./layer-props";

/** The browser's own modal dialog. It makes the page behind inert, and gives the focus back. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  const dialog = useRef<HTMLDialogElement>(null);
  // The content waits for this, because nothing in a closed dialog can take the focus.
  const [isOpen, setOpen] = useState(false);
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    setOpen(element?.open === true);
    return () => element?.close();
  }, []);

  // The owner decides whether to close, as it may have to ask first. React also hands a dialog the
  // events of those opened from it.
  function askToClose(event: SyntheticEvent): void {
    if ((event.target as Element).closest("dialog") !== event.currentTarget) return;
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  // Left alone, a second Escape would close the dialog without asking.
  function takeEscape(event: KeyboardEvent): void {
    if (event.key === "Escape" && !event.nativeEvent.isComposing) askToClose(event);
  }

  return createPortal(
    <dialog
      ref={dialog}
      aria-label={label}
      onCancel={askToClose}
      onKeyDownCapture={takeEscape}
      className="m-0 h-full max-h-none w-full max-w-none flex-col overflow-hidden bg-transparent backdrop:bg-transparent open:flex"
    >
      {isOpen && <SafeAreaProvider>{children}</SafeAreaProvider>}
    </dialog>,
    document.body,
  );
}
