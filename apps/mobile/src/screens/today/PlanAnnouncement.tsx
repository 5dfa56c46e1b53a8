import type { BlockEntry } from "@hourfern/core/agenda";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";

import { AppText } from "@/components/AppText";
import type { Format } from "@/lib/format";
import { countOf } from "@/lib/labels";
import { useOverlays } from "@/lib/overlays";
import { useAnnouncement } from "@/lib/use-announcement";
import { useFormat } from "@/lib/use-format";

function summarise(open: readonly BlockEntry[], format: Format): string {
  const [first, last] = [open[0], open.at(-1)];
  if (!first || !last) return "Plan updated. The day is clear.";
  const tasks = new Set(open.map(({ task }) => task.id)).size;
  return `Plan updated. ${countOf(tasks, "task")} to go, from ${format.time(first.start)} to ${format.time(last.end)}.`;
}

/** Tells a screen reader when the day's blocks change, be it by a tap, a sync or midnight. */
export function PlanAnnouncement({ open }: { open: readonly BlockEntry[] }): ReactNode {
  const format = useFormat();
  // A toast names the change more exactly, and a phone would cut it off to speak this.
  const toasting = useOverlays(({ toast }) => toast !== null);
  const plan = open.map(({ key, start, end }) => `${key} ${start} ${end}`).join();
  const [told, setTold] = useState({ plan, message: "" });
  if (told.plan !== plan) setTold({ plan, message: toasting ? "" : summarise(open, format) });

  useAnnouncement(told.message);
  if (Platform.OS !== "web") return null;
  return (
    <AppText aria-live="polite" className="sr-only">
      {told.message}
    </AppText>
  );
}
