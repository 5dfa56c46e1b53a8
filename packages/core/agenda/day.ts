import { roundUpToStep, without, type HorizonDay, type Outlook, type Span } from "../planner";
import type { Context, Records } from "../records";
import { plannedEntries, type BlockEntry } from "./entries";
import { clip, totalMin } from "./spans";

/** A plan as seen at one moment. */
export interface PlanView {
  records: Records;
  outlook: Outlook;
  now: number;
}

/** The part of an appointment that lies on one day. */
export interface BusyEntry extends Span {
  kind: "busy";
  key: string;
  event: Outlook["busy"][number];
  allDay: boolean;
}

/** The minutes of a day that are still ahead. */
export interface DayLoad {
  planned: Record<Context, number>;
  free: Record<Context, number>;
  plannedMin: number;
  freeMin: number;
}

export interface DayAgenda extends HorizonDay {
  /** Blocks and appointments in time order. */
  entries: readonly (BlockEntry | BusyEntry)[];
  /** Window time ahead that neither a block nor an appointment takes. */
  free: readonly Span[];
  load: DayLoad;
}

function busyEntries(outlook: Outlook, day: HorizonDay): BusyEntry[] {
  return outlook.busy.flatMap((event, index) =>
    clip([event], day).map(({ start, end }): BusyEntry => {
      const allDay = start === day.start && end === day.end;
      return { kind: "busy", key: `${day.date}:${index}`, start, end, event, allDay };
    }),
  );
}

export function dayAgenda(view: PlanView, day: HorizonDay): DayAgenda {
  const { records, outlook, now } = view;
  const all = plannedEntries(records);
  // A block that began yesterday and is still running belongs to today.
  const blocks = all.filter(({ block }) =>
    day.date === outlook.today ? block.date <= day.date : block.date === day.date,
  );

  const ahead = { start: Math.max(day.start, roundUpToStep(now)), end: day.end };
  const taken = clip(all, ahead);
  const { open } = outlook.decision.layout.availability;
  const spansOf = (context: Context): { planned: Span[]; free: Span[] } => ({
    planned: taken.filter(({ task }) => task.context === context),
    free: without(clip(open[context], ahead), taken),
  });
  const [work, own] = [spansOf("work"), spansOf("private")];
  const free = [...work.free, ...own.free];

  return {
    ...day,
    entries: [...busyEntries(outlook, day), ...blocks].sort((a, b) => a.start - b.start),
    free,
    load: {
      planned: { work: totalMin(work.planned), private: totalMin(own.planned) },
      free: { work: totalMin(work.free), private: totalMin(own.free) },
      plannedMin: totalMin(taken),
      freeMin: totalMin(free),
    },
  };
}

/** Today and the next 13 dates. */
export function horizonAgenda(view: PlanView): DayAgenda[] {
  return view.outlook.days.map((day) => dayAgenda(view, day));
}
