import { repeatRuleSchema, type RepeatRule, type TaskDraft } from "@hourfern/core/records";
import { describeRepeat, startDateOf } from "@hourfern/core/repeats";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Notice } from "@/components/Notice";
import { RepeatPicker } from "@/components/RepeatPicker";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { useFormat } from "@/lib/use-format";

interface Props {
  draft: TaskDraft;
  onChange: (repeat: RepeatRule | null) => void;
}

export function RepeatRow({ draft, onChange }: Props): ReactNode {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  const { repeat } = draft;
  const error = repeat && repeatRuleSchema.safeParse(repeat).error?.issues[0]?.message;
  const words = repeat && !error ? describeRepeat(repeat, format.date) : undefined;
  const startDate = repeat ? startDateOf(draft, repeat, format.today, format.zone) : format.today;
  return (
    <>
      <Row
        icon="repeat-outline"
        label="Repeat"
        value={repeat ? words : "Never"}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {!isOpen && <FieldError message={error} />}
      <Sheet
        visible={isOpen}
        title="Repeat this task"
        onClose={close}
        footer={<Button large label="Done" onPress={close} />}
      >
        <RepeatPicker allowAfterDone value={repeat} startDate={startDate} onChange={onChange} />
        {words && (
          <Notice
            icon="repeat-outline"
            title={words}
            message={`Counted from ${format.day(startDate, { inSentence: true })}. An earliest start changes that.`}
          />
        )}
      </Sheet>
    </>
  );
}
