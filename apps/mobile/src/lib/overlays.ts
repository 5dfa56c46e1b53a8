import { AccessibilityInfo, Keyboard } from "react-native";
import { create } from "zustand";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  action?: ToastAction;
  /** Further choices, on a second line. */
  offers?: readonly ToastAction[];
}

interface Overlays {
  toast: ToastContent | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** The mounted hosts, oldest first. The last is in front, and draws the toast and question. */
  hosts: readonly string[];
}

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null, hosts: [] }));

export function showToast(toast: ToastContent): void {
  useOverlays.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useOverlays.setState({ toast: null });
}

export function takeToastAction(action: ToastAction): void {
  // First, since the action may show a toast of its own.
  hideToast();
  action.onPress();
}

export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

/** Puts a host in front of the others, until the returned function is called. */
export function addOverlayHost(id: string): () => void {
  // A toast about the screen behind would only cover the new one's fields.
  useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id], toast: null }));
  return () =>
    useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
}
