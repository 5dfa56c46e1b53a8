import { nextEntryOf } from "@hourfern/core/agenda";
import type { Task } from "@hourfern/core/records";
import { hasFollowing } from "@hourfern/core/task-editing";
import { archiveTask, canStartNow } from "@hourfern/core/tasks";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { usePlanView } from "@/lib/use-plan-view";
import { useTaskActions } from "@/state/task-actions";

interface Props {
  task: Task;
}

export function EditButton({ task }: Props): ReactNode {
  return (
    <Button variant="secondary" label="Edit" onPress={() => router.push(`/editor?id=${task.id}`)} />
  );
}

export function MainAction({ task }: Props): ReactNode {
  const actions = useTaskActions();
  return task.status === "open" ? (
    <Button large icon="checkmark" label="Mark done" onPress={() => actions.finishTask(task)} />
  ) : (
    <Button large icon="refresh" label="Reopen" onPress={() => actions.reopen(task)} />
  );
}

const SHARED = { variant: "secondary", className: "grow" } as const;

export function OtherActions({ task }: Props): ReactNode {
  const actions = useTaskActions();
  const { records, outlook, now } = usePlanView();
  const next = nextEntryOf(records, task.id, now);
  const isRunning = next !== undefined && next.start <= now;
  const skip = (): void => actions.run(archiveTask(task.id), `“${task.title}” skipped this time`);
  return (
    <View className="flex-row flex-wrap gap-2">
      {!isRunning && canStartNow(task, outlook, now) && (
        <Button {...SHARED} label="Start now" onPress={() => actions.startNow(task)} />
      )}
      {next && <Button {...SHARED} label="Not now" onPress={() => actions.notNow(next)} />}
      {hasFollowing(records, task.id) ? (
        <Button {...SHARED} label="Skip" onPress={skip} />
      ) : (
        <Button {...SHARED} label="Archive" onPress={() => actions.archive(task)} />
      )}
    </View>
  );
}
