import type { CapturedField } from "@hourfern/core/capture";
import type { TaskDraft } from "@hourfern/core/records";
import { describeRepeat } from "@hourfern/core/repeats";
import { formatDuration } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/Chip";
import type { Format } from "@/lib/format";
import { CONTEXT_LABELS } from "@/lib/labels";
import { datedLabel, PRIORITY_LABELS } from "@/lib/task-labels";
import { useFormat } from "@/lib/use-format";

import type { TaskForm } from "./use-task-form";

function meaningsOf(draft: TaskDraft, format: Format): Record<CapturedField, string | null> {
  const { deadline, notBefore, repeat } = draft;
  const casing = { inSentence: true };
  return {
    durationMin: formatDuration(draft.durationMin),
    deadline: deadline && `Due ${datedLabel("deadline", deadline, format, casing)}`,
    notBefore: notBefore && `From ${datedLabel("notBefore", notBefore, format, casing)}`,
    priority: `${PRIORITY_LABELS[draft.priority]} priority`,
    importance: `Importance ${draft.importance}`,
    context: CONTEXT_LABELS[draft.context],
    repeat: repeat && describeRepeat(repeat, format.date),
  };
}

/** What quick add understood. A tap turns a chip back into plain words. */
export function PhraseChips({
  form: { draft, phrases, keepAsWords },
}: {
  form: TaskForm;
}): ReactNode {
  const format = useFormat();
  if (phrases.length === 0) return null;
  const meanings = meaningsOf(draft, format);
  return (
    <View role="group" aria-label="Understood" className="flex-row flex-wrap gap-x-1.5">
      {phrases.map((phrase) => {
        const label = meanings[phrase.field] ?? phrase.text;
        return (
          <Chip
            key={`${phrase.field} ${phrase.start}`}
            icon="close"
            label={label}
            aria-label={`${label}. Keep “${phrase.text}” as plain words`}
            onPress={() => keepAsWords(phrase)}
          />
        );
      })}
    </View>
  );
}
