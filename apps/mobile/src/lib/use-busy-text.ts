import type { BusyEntry } from "@hourfern/core/agenda";
import { busyTitle } from "@hourfern/core/busy";

import { useEngineState } from "@/state/runtime-context";

import { useFormat } from "./use-format";

export function useBusyText(entry: BusyEntry): { title: string; time: string } {
  const format = useFormat();
  const title = useEngineState(({ local }) => busyTitle(entry.event, local.phoneEventTitles));
  return { title, time: entry.allDay ? "All day" : format.timeRange(entry.start, entry.end) };
}
