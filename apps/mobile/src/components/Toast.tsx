import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { hideToast, takeToastAction, type ToastAction, type ToastContent } from "@/lib/overlays";
import { shadows } from "@/theme";

import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

const READ_MS = 5000;
const READ_AND_ACT_MS = 10_000;

export function Toast({ toast }: { toast: ToastContent }): ReactNode {
  const { message, action, offers = [] } = toast;
  // It stays for as long as the keyboard is on one of its buttons.
  const [held, setHeld] = useState<ToastContent | null>(null);
  useEffect(() => {
    if (held === toast) return;
    const timer = setTimeout(hideToast, toast.action ? READ_AND_ACT_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [toast, held]);

  const button = (choice: ToastAction): ReactNode => (
    <Tappable
      key={choice.label}
      onPress={() => takeToastAction(choice)}
      onFocus={() => setHeld(toast)}
      onBlur={() => setHeld(null)}
      className="min-h-[44px] justify-center rounded-lg px-[16px] web:pointer-events-auto"
    >
      <AppText variant="row" weight="bold" tone="onAccent">
        {choice.label}
      </AppText>
    </Tappable>
  );

  return (
    <View
      className="w-full max-w-[480px] rounded-lg bg-ink web:!pointer-events-none"
      style={shadows.raised}
    >
      <View className="min-h-[52px] flex-row items-center">
        <AppText variant="label" weight="medium" tone="onAccent" className="flex-1 px-[16px] py-2">
          {message}
        </AppText>
        {action && button(action)}
      </View>
      {offers.length > 0 && (
        <View className="flex-row flex-wrap border-t border-on-accent/20">
          {offers.map(button)}
        </View>
      )}
    </View>
  );
}
