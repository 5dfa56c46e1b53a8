import { zodResolver } from "@hookform/resolvers/zod";
import { deleteAppointment, endAfterMove, saveAppointment } from "@hourfern/core/busy";
import {
  appointmentDraftSchema,
  type Appointment,
  type AppointmentDraft,
} from "@hourfern/core/records";
import type { WallTime } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { useController, useForm, type Resolver } from "react-hook-form";
import { View } from "react-native";

import { DateField } from "@/components/DateField";
import { FieldError } from "@/components/FieldError";
import { RepeatPicker } from "@/components/RepeatPicker";
import { SaveOrRemove } from "@/components/SaveOrRemove";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { TimeField } from "@/components/TimeField";
import { zoneLabel } from "@/lib/labels";
import { confirm, confirmDiscard } from "@/lib/overlays";
import { useFormat } from "@/lib/use-format";
import { useRuntime } from "@/state/runtime-context";

/** Without an id, it is a new one. */
export type OpenAppointment = AppointmentDraft & Partial<Pick<Appointment, "id" | "timeZone">>;

interface Props {
  appointment: OpenAppointment;
  onClose: () => void;
}

export function AppointmentSheet({ appointment, onClose }: Props): ReactNode {
  const { engine } = useRuntime();
  const format = useFormat();
  const { id, timeZone = format.zone } = appointment;
  const {
    control,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm<AppointmentDraft>({
    resolver: zodResolver(appointmentDraftSchema) as Resolver<AppointmentDraft>,
    defaultValues: appointment,
  });
  const title = useController({ control, name: "title" }).field;
  const date = useController({ control, name: "date" }).field;
  const start = useController({ control, name: "start" }).field;
  const end = useController({ control, name: "end" }).field;
  const repeat = useController({ control, name: "repeat" }).field;
  const repeatFault = errors.repeat?.interval ?? errors.repeat?.count ?? errors.repeat?.until;

  function moveStart(time: WallTime): void {
    start.onChange(time);
    end.onChange(endAfterMove({ start: start.value, end: end.value }, time));
  }

  const save = handleSubmit((draft) => {
    engine.edit(saveAppointment(draft, id));
    onClose();
  });

  async function remove(appointmentId: string): Promise<void> {
    const confirmed = await confirm({
      title: `Remove “${appointment.title}”?`,
      message: appointment.repeat
        ? "All its dates become free for tasks."
        : "Its time becomes free for tasks.",
      confirmLabel: "Remove appointment",
      destructive: true,
    });
    if (!confirmed) return;
    engine.edit(deleteAppointment(appointmentId));
    onClose();
  }

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={id ? "Appointment" : "New appointment"}
      onClose={() => void close()}
      footer={
        <SaveOrRemove
          onSave={() => void save()}
          onRemove={id ? () => void remove(id) : undefined}
        />
      }
    >
      <TextField
        label="Title"
        placeholder="Team meeting, dentist, school run…"
        value={title.value}
        onChangeText={title.onChange}
        error={errors.title?.message}
      />
      <DateField
        label={repeat.value ? "First date" : "Date"}
        hint={timeZone === format.zone ? undefined : `In ${zoneLabel(timeZone)} time`}
        value={date.value}
        onChange={date.onChange}
        error={errors.date?.message}
      />
      <View className="flex-row flex-wrap gap-3">
        <TimeField
          label="Start"
          value={start.value}
          onChange={moveStart}
          error={errors.start?.message}
          className="shrink grow basis-32"
        />
        <TimeField
          isEnd
          label="End"
          value={end.value}
          onChange={end.onChange}
          error={errors.end?.message}
          className="shrink grow basis-32"
        />
      </View>
      <RepeatPicker
        value={repeat.value}
        onChange={repeat.onChange}
        startDate={date.value}
        allowAfterDone={false}
      />
      <FieldError message={repeatFault?.message} />
    </Sheet>
  );
}
