import { appointmentsByDate, blankAppointment, type DatedAppointment } from "@hourfern/core/busy";
import { describeRepeat } from "@hourfern/core/repeats";
import { useState, type ReactNode } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { zoneLabel } from "@/lib/labels";
import { useFormat } from "@/lib/use-format";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { AppointmentSheet, type OpenAppointment } from "./AppointmentSheet";

const MAX_PAST_SHOWN = 20;

export function Appointments(): ReactNode {
  const { engine } = useRuntime();
  const format = useFormat();
  const appointments = useEngineState((state) => state.records.appointment);
  const [open, setOpen] = useState<OpenAppointment | null>(null);
  const [showsPast, setShowsPast] = useState(false);
  const { coming, past } = appointmentsByDate(appointments, format.today);

  function rowOf({ appointment, date }: DatedAppointment): ReactNode {
    const { id, title, start, end, timeZone, repeat } = appointment;
    const facts = [
      `${format.day(date)}, ${format.wallRange(start, end)}`,
      timeZone !== format.zone && `${zoneLabel(timeZone)} time`,
      repeat && describeRepeat(repeat, format.date),
    ];
    return (
      <Row
        key={id}
        icon={repeat ? "repeat-outline" : "calendar-clear-outline"}
        label={title}
        hint={facts.filter(Boolean).join(" · ")}
        onPress={() => setOpen(appointment)}
      />
    );
  }

  return (
    <>
      <RowGroup title="Appointments">
        {coming.map(rowOf)}
        {past.length > 0 && (
          <Row
            icon="archive-outline"
            label="Past appointments"
            expanded={showsPast}
            onPress={() => setShowsPast(!showsPast)}
          />
        )}
        {showsPast && past.slice(0, MAX_PAST_SHOWN).map(rowOf)}
        <Row
          icon="add"
          tone="accent"
          label="Add appointment"
          onPress={() => setOpen(blankAppointment(engine.context().now, format.zone))}
        />
      </RowGroup>
      {open && <AppointmentSheet appointment={open} onClose={() => setOpen(null)} />}
    </>
  );
}
