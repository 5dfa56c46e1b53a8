import type { Task, TaskDraft } from "@hourfern/core/records";
import { router } from "expo-router";
import { useRef, type ReactNode } from "react";
import { View, type TextInput } from "react-native";

import { Button } from "@/components/Button";
import { DeferredMount } from "@/components/DeferredMount";
import { DeleteTaskButton } from "@/components/DeleteTaskButton";
import { ModalScreen } from "@/components/ModalScreen";
import { ScopeSheet } from "@/components/ScopeSheet";
import { closeTaskPanel, goBack } from "@/lib/navigation";
import { useDiscardGuard } from "@/lib/use-discard-guard";
import { handOverList } from "@/screens/brain-dump/hand-over";

import { EditorNotice } from "./EditorNotice";
import { PlanningRows } from "./PlanningRows";
import { useSaving } from "./use-saving";
import { useTaskForm } from "./use-task-form";
import { WeightFields } from "./WeightFields";
import { WordFields } from "./WordFields";

interface Props {
  /** Null for a new task. */
  task: Task | null;
  initial: TaskDraft;
  /** "deadline" or "duration" opens the editor on that field. */
  opensOn?: string;
}

const close = (): void => goBack("/");

/** The details of a deleted task, behind the editor, close with it. */
function closeWithDetails(): void {
  closeTaskPanel();
  router.dismissAll();
}

export function TaskEditor({ task, initial, opensOn }: Props): ReactNode {
  const titleRef = useRef<TextInput>(null);
  const form = useTaskForm(initial, !task);
  const leave = useDiscardGuard(form.isDirty);
  const saving = useSaving(form, { task, initial }, () => leave(close));
  const addMany = (lines: string): void => {
    handOverList(`${lines}\n${form.draft.notes}`.trim());
    leave(() => router.replace("/brain-dump"));
  };

  const footer = (
    <>
      <EditorNotice task={task} initial={initial} form={form} saving={saving} />
      {!task && (
        <View className="-mx-3.5 -mb-3 -mt-1 flex-row flex-wrap justify-between">
          <Button variant="plain" label="Add many" onPress={() => addMany(form.getLine())} />
          <Button
            variant="plain"
            label="Save and add another"
            onPress={() => {
              titleRef.current?.focus();
              saving.saveAndContinue();
            }}
          />
        </View>
      )}
    </>
  );

  return (
    <ModalScreen
      title={task ? "Edit task" : "New task"}
      onClose={close}
      action={<Button pill label="Save" onPress={saving.save} />}
      footer={footer}
    >
      <WordFields
        form={form}
        titleRef={titleRef}
        isNew={!task}
        onSubmit={saving.save}
        onList={addMany}
      />
      <DeferredMount>
        <WeightFields
          key={saving.added?.count}
          form={form}
          opensDuration={opensOn === "duration"}
          onSubmit={saving.save}
        />
        <PlanningRows task={task} form={form} opensDeadline={opensOn === "deadline"} />
        {task && <DeleteTaskButton task={task} onDeleted={() => leave(closeWithDetails)} />}
      </DeferredMount>
      {saving.scopeQuestion && (
        <ScopeSheet
          title="Change a repeating task"
          message="Which ones should get this change?"
          {...saving.scopeQuestion}
        />
      )}
    </ModalScreen>
  );
}
