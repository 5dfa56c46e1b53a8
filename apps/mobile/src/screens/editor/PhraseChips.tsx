import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/Chip";
import { describeFields } from "@/lib/describe-draft";
import { useFormat } from "@/lib/use-format";

import type { TaskForm } from "./use-task-form";

/** What quick add understood. A tap turns a chip back into plain words. */
export function PhraseChips({
  form: { draft, phrases, keepAsWords },
}: {
  form: TaskForm;
}): ReactNode {
  const format = useFormat();
  if (phrases.length === 0) return null;
  const meanings = describeFields(draft, format);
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
