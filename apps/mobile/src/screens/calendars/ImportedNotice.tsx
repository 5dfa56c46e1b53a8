import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { countOf } from "@/lib/labels";
import { useAnnouncement } from "@/lib/use-announcement";
import type { ImportedCalendar } from "@/state/calendars/import-file";

export function ImportedNotice({
  name,
  busyCount,
  replaced,
  warnings,
}: ImportedCalendar): ReactNode {
  const title = `${replaced ? "Replaced" : "Imported"} “${name}”`;
  const found =
    busyCount > 0
      ? `${countOf(busyCount, "busy time")} in the coming year.`
      : "None of its events blocks time in the coming year.";
  const message = [found, ...warnings].join(" ");
  useAnnouncement(`${title}. ${message}`);
  return <Notice role="status" icon="checkmark-circle-outline" title={title} message={message} />;
}
