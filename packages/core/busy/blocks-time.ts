// A phone's calendar does not tell an event's UID, so our own blocks are marked in their notes too.
export const OWN_UID_SUFFIX = "@hourfern";
export const OWN_BLOCK_NOTE = "Planned by Hourfern";

/** What decides whether an event from a file or a phone's calendar is busy time. */
export interface EventMarks {
  uid?: string;
  notes: string;
  allDay: boolean;
  shownAs: "busy" | "free" | "unmarked";
  cancelled: boolean;
  declined: boolean;
}

export function blocksTime(event: EventMarks): boolean {
  const isOwnBlock = event.uid?.endsWith(OWN_UID_SUFFIX) || event.notes.includes(OWN_BLOCK_NOTE);
  if (isOwnBlock || event.cancelled || event.declined) return false;
  return event.allDay ? event.shownAs === "busy" : event.shownAs !== "free";
}
