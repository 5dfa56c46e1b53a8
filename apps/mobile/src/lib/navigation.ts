import { router, type Href } from "expo-router";
import { createContext, use } from "react";
import { create } from "zustand";

/** True for the screens that have the task panel beside them. */
export const HasTaskPanel = createContext(false);

const useTaskPanel = create<{ taskId: string | null }>(() => ({ taskId: null }));

/** A screen opened by a link has nothing behind it, and goes to `fallback` instead. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Closes the screens above the tabs first, or a second set of tabs would open on top of them. */
export function goToTab(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

const showInPanel = (taskId: string): void => useTaskPanel.setState({ taskId });
const showAsScreen = (taskId: string): void => router.push(`/task/${taskId}`);

/** Shows a task in the panel beside the tabs where there is room, and as a screen elsewhere. */
export function useOpenTask(): (taskId: string) => void {
  return use(HasTaskPanel) ? showInPanel : showAsScreen;
}

/** The task that the side panel shows. */
export function useSelectedTaskId(): string | null {
  const taskId = useTaskPanel((panel) => panel.taskId);
  return use(HasTaskPanel) ? taskId : null;
}

export function closeTaskPanel(): void {
  useTaskPanel.setState({ taskId: null });
}
