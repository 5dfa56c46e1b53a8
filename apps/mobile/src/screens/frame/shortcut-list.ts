import { router } from "expo-router";

import { closeTaskPanel, goToTab } from "@/lib/navigation";
import { takeToastAction, useOverlays } from "@/lib/overlays";

import { TABS } from "./tabs";

function undo(): void {
  const action = useOverlays.getState().toast?.action;
  if (action?.label === "Undo") takeToastAction(action);
}

export const HELP_KEY = "?";

export const SHORTCUTS: readonly { key: string; label: string; run: () => void }[] = [
  { key: "N", label: "Add a task", run: () => router.push("/editor") },
  { key: "B", label: "Add several tasks", run: () => router.push("/brain-dump") },
  { key: "/", label: "Search tasks", run: () => goToTab("/tasks?search=1") },
  { key: "Z", label: "Undo", run: undo },
  ...TABS.map(({ label, href }, index) => ({
    key: String(index + 1),
    label: `Go to ${label}`,
    run: () => goToTab(href),
  })),
  { key: "R", label: "Review the week", run: () => router.navigate("/review") },
  { key: "Escape", label: "Close a dialog or the task panel", run: closeTaskPanel },
];
