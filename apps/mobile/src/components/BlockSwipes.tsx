import type { BlockEntry } from "@hourfern/core/agenda";
import type { ReactElement, ReactNode } from "react";
import type { AccessibilityProps } from "react-native";

import { useTaskActions } from "@/state/task-actions";

import { SwipeActions } from "./swipe/SwipeActions";

interface BlockSwipesProps {
  entry: BlockEntry;
  /** Gets the props that offer both swipes to a screen reader. */
  children: (accessibility: AccessibilityProps) => ReactNode;
}

/** Swiping right finishes the block's whole task, and swiping left is Not now. */
export function BlockSwipes({ entry, children }: BlockSwipesProps): ReactElement {
  const actions = useTaskActions();
  const right = {
    label: entry.part ? "Whole task done" : "Done",
    run: () => actions.finishTask(entry.task),
  };
  const left = { label: "Not now", run: () => actions.notNow(entry) };
  return (
    <SwipeActions right={right} left={left}>
      {children({
        accessibilityActions: [
          { name: "done", label: right.label },
          { name: "notNow", label: left.label },
        ],
        onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
          if (actionName === "done") right.run();
          if (actionName === "notNow") left.run();
        },
      })}
    </SwipeActions>
  );
}
