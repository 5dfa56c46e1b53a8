import { zodResolver } from "@hookform/resolvers/zod";
import {
  blockDates,
  blockedRangeSchema,
  unblockDates,
  type BlockedRange,
  type BlockedRangeDraft,
} from "@hourfern/core/hours";
import { InputError } from "@hourfern/core/records";
import type { IsoDate } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";

import { DateField } from "@/components/DateField";
import { FormTextField } from "@/components/FormTextField";
import { SaveOrRemove } from "@/components/SaveOrRemove";
import { Sheet } from "@/components/Sheet";
import { confirmDiscard } from "@/lib/overlays";
import { useUndoableEdit } from "@/lib/use-undoable-edit";

interface Props {
  /** Without ids, it is a new one. */
  range: BlockedRange;
  onClose: () => void;
}

export function BlockedRangeSheet({ range: { ids, ...saved }, onClose }: Props): ReactNode {
  const edit = useUndoableEdit();
  const {
    control,
    getValues,
    handleSubmit,
    setError,
    formState: { errors },
  } = useForm<BlockedRangeDraft>({
    resolver: zodResolver(blockedRangeSchema),
    defaultValues: saved,
  });
  const first = useController({ control, name: "first" }).field;
  const last = useController({ control, name: "last" }).field;

  function moveFirst(date: IsoDate): void {
    // A single day moves as a whole, and a longer range never ends before it starts.
    if (first.value === last.value || date > last.value) last.onChange(date);
    first.onChange(date);
  }

  const save = handleSubmit((draft) => {
    try {
      edit(blockDates(draft, ids), "Dates blocked");
      onClose();
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      setError("last", { message: error.message });
    }
  });

  function remove(): void {
    edit(unblockDates(ids), "Dates are open for work again");
    onClose();
  }

  async function close(): Promise<void> {
    if (getValues("label") === saved.label || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={ids.length > 0 ? "Blocked dates" : "Block dates"}
      onClose={() => void close()}
      footer={
        <SaveOrRemove onSave={() => void save()} onRemove={ids.length > 0 ? remove : undefined} />
      }
    >
      <View className="flex-row flex-wrap gap-3">
        <DateField
          label="First day"
          value={first.value}
          onChange={moveFirst}
          error={errors.first?.message}
          className="shrink grow basis-40"
        />
        <DateField
          label="Last day"
          value={last.value}
          min={first.value}
          onChange={last.onChange}
          error={errors.last?.message}
          className="shrink grow basis-40"
        />
      </View>
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="Holiday, conference, moving day…"

        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
