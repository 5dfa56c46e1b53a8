import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useRuntime } from "@/state/runtime-context";

/** Says why reminders that are switched on don't arrive, and leads to the cure. */
export function PermissionHint(): ReactNode {
  const { reminders, services } = useRuntime();
  const { openSystemSettings } = services.reminders;
  const permission = useStore(reminders.store, (state) => state.permission);
  const hint = { icon: "notifications-off-outline", className: "mb-3" } as const;

  switch (permission) {
    case "undetermined":
      return (
        <Notice {...hint} message="Reminders can't reach you until you allow notifications.">
          <Button
            label="Allow notifications"
            variant="secondary"
            onPress={() => void reminders.requestPermission()}
          />
        </Notice>
      );
    case "denied":
      return (
        <Notice
          {...hint}
          tone="risk"
          title="Notifications are blocked"
          message={`To get reminders, allow them for Hourfern in your ${openSystemSettings ? "device's" : "browser's site"} settings. Everything else works without them.`}
        >
          {openSystemSettings && (
            <Button
              label="Open system settings"
              variant="secondary"
              onPress={() => void openSystemSettings()}
            />
          )}
        </Notice>
      );
    case "unsupported":
      return (
        <Notice
          {...hint}
          tone="quiet"
          message="This browser can't show notifications here. Your other devices still remind you."
        />
      );
    case "granted":
    case null:
      return null;
  }
}
