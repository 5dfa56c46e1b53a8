import { router, useSegments, type Href } from "expo-router";
import { create } from "zustand";

import { useLayout } from "./use-layout";

const useTaskPanel = create<{ taskId: string | null }>(() => ({ taskId: null }));

/** A screen opened by a link has nothing behind it, and goes to `fallback` instead. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Shows a task in the panel beside the tabs where there is room, and as a screen elsewhere. */
export function useOpenTask(): (taskId: string) => void {
  const layout = useLayout();
  const [group] = useSegments();
  return (taskId) => {
    if (layout === "split" && group === "(tabs)") useTaskPanel.setState({ taskId });
    else router.push(`/task/${taskId}`);
  };
}

/** The task that the side panel shows. */
export function useSelectedTaskId(): string | null {
  const taskId = useTaskPanel((panel) => panel.taskId);
  return useLayout() === "split" ? taskId : null;
}

export function closeTaskPanel(): void {
  useTaskPanel.setState({ taskId: null });
}
