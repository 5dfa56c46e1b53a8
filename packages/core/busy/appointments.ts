import {
  appointmentDraftSchema,
  deletion,
  parseInput,
  UNSTAMPED,
  type AppointmentDraft,
  type Edit,
} from "../records";

/** Adds an appointment, or changes the one with `id`. */
export function saveAppointment(draft: AppointmentDraft, id?: string): Edit {
  return (records, { newId }) => {
    const fields = parseInput(appointmentDraftSchema, draft);
    const earlier = id === undefined ? undefined : records.appointment.get(id);
    const timeZone = earlier?.timeZone ?? records.settings.timeZone;
    // If another device deleted it meanwhile, what was typed here is kept under a new id.
    const base =
      earlier?.deleted === false
        ? earlier
        : { ...UNSTAMPED, id: newId(), deleted: false, timeZone };
    return [{ kind: "appointment", record: { ...base, ...fields } }];
  };
}

export function deleteAppointment(id: string): Edit {
  return (records) => {
    const appointment = records.appointment.get(id);
    return appointment ? [deletion("appointment", appointment)] : [];
  };
}
