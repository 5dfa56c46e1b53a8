import { derivedId, type Change, type ListedKind, type RecordKey } from "../records";

/**
 * A deletion wins for ever, so a record whose id is gone comes back under another, and whatever
 * points to it follows. The new id derives from the old, so restoring twice brings it back once.
 */
export function relink(change: Change, isGone: (key: RecordKey) => boolean): Change {
  if (change.kind === "settings" || change.kind === "plan") return change;
  const successor = (id: string): string => derivedId(`restored ${id}`);
  const usable = (kind: ListedKind, id: string): string =>
    isGone(`${kind}:${id}`) ? usable(kind, successor(id)) : id;
  const renamed = (links: object, id = change.record.id): Change => {
    const record = { ...change.record, ...links };
    if (!record.deleted) record.id = usable(change.kind, id);
    return { kind: change.kind, record } as Change;
  };

  switch (change.kind) {
    case "task": {
      const { afterTaskIds, seriesId } = change.record;
      return renamed({
        afterTaskIds: afterTaskIds.map((id) => usable("task", id)),
        seriesId: seriesId && usable("series", seriesId),
      });
    }
    case "planBlock": {
      const { id, taskId: formerTaskId } = change.record;
      const taskId = usable("task", formerTaskId);
      return renamed({ taskId }, taskId === formerTaskId ? id : successor(`${id} ${taskId}`));
    }
    case "busyMonth":
      return renamed({ calendarId: usable("calendar", change.record.calendarId) });
    default:
      return renamed({});
  }
}
