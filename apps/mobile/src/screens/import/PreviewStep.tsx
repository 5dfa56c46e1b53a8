import type { KeyedTask, SkippedItem } from "@hourfern/core/imports";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { VirtualList } from "@/components/list/VirtualList";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { countOf } from "@/lib/labels";
import { runAfterPaint } from "@/lib/run-after-paint";
import type { Edited } from "@/state/engine";

import { ColumnsRow } from "./ColumnsRow";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { DefaultsGroup } from "./DefaultsGroup";
import type { PendingImport } from "./open-import";
import { IncomingCard, SkippedCard } from "./PreviewCards";
import { usePreview } from "./use-preview";

interface Props {
  pending: PendingImport;
  onAdded: (added: Edited) => void;
  onCancel: () => void;
}

export function PreviewStep({ pending, onAdded, onCancel }: Props): ReactNode {
  const { choices, preview, progress, choose } = usePreview(pending);
  const { question, dateInDoubt, tasks, skipped } = preview;
  const [defaults, setDefaults] = useState(pending.usualDefaults);
  const [chosenList, setChosenList] = useState<"tasks" | "skipped">();
  const [isAdding, setIsAdding] = useState(false);
  const list = chosenList ?? (tasks.length > 0 ? "tasks" : "skipped");

  function add(): void {
    setIsAdding(true);
    // Thousands of tasks take a moment, so the button gets to show its spinner first.
    runAfterPaint(() => onAdded(pending.add(tasks, defaults)));
  }

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <RowGroup>
        <Row icon="document-text-outline" label={pending.fileName} hint={pending.source} />
        {pending.table && (
          <ColumnsRow
            header={pending.table.header}
            columns={choices.columns ?? pending.table.columns}
            onChange={(columns) => choose({ columns })}
          />
        )}
      </RowGroup>
      {question?.about === "title" && (
        <Notice
          role="alert"
          icon="help-circle-outline"
          title="Which column holds the titles?"
          message={`${question.message} Choose one under Columns.`}
        />
      )}
      {dateInDoubt && (
        <DateOrderQuestion
          example={dateInDoubt}
          value={choices.dateOrder}
          onChange={(dateOrder) => choose({ dateOrder })}
        />
      )}
      <DefaultsGroup tasks={tasks} defaults={defaults} onChange={setDefaults} />
      {!question && (
        <Segments
          label="Preview"
          options={[
            { value: "tasks", label: `To add (${tasks.length})` },
            { value: "skipped", label: `Skipped (${skipped.length})` },
          ]}
          value={list}
          onChange={setChosenList}
        />
      )}
    </View>
  );

  return (
    <Screen
      title="Import tasks"
      back="/settings"
      scroll={false}
      actions={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
      footer={
        <>
          {progress ? <ProgressBar value={progress} label="Updating the preview" /> : null}
          <Button
            large
            label={
              tasks.length > 0
                ? `Add ${countOf(tasks.length, "task")}`
                : question
                  ? "Add tasks"
                  : "Nothing to add"
            }
            disabled={tasks.length === 0}
            busy={isAdding || progress !== null}
            onPress={add}
          />
        </>
      }
    >
      <VirtualList<KeyedTask | SkippedItem>
        items={preview[list]}
        getKey={(_item, index) => String(index)}
        getType={() => list}
        header={header}
        renderItem={(item) =>
          "draft" in item ? (
            <IncomingCard task={item} defaults={defaults} />
          ) : (
            <SkippedCard item={item} />
          )
        }
      />
    </Screen>
  );
}
