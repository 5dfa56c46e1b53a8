import type { Change, RecordKey } from "../records";
import type { Draft } from "./draft";
import { compareVersions, isSameVersion } from "./merge";
import { changedFields } from "./rebase";

/** Notes that the server has had `sent`. An edit made since then stays queued, on top of it. */
export function acknowledge(draft: Draft, key: RecordKey, sent: Change): void {
  const unsent = draft.unsent(key);
  if (!unsent) return;
  if (isSameVersion(draft.current(key), sent)) draft.unqueue(key);
  else draft.queue(key, { base: sent, automatic: unsent.automatic });
}

/** The sent version itself, or a tick made here that has been taken back since. */
function isTraceOf(sent: Change, theirs: Change | undefined): boolean {
  const tickedAt = sent.kind === "planBlock" && !sent.record.deleted && sent.record.doneAt;
  if (tickedAt && theirs?.kind === "planBlock") return theirs.record.doneAt === tickedAt;
  return isSameVersion(theirs, sent);
}

/** A later version has seen the sent edit if it carries all of it, or if that made the record. */
function buildsOn(base: Change | null, sent: Change, theirs: Change): boolean {
  const since = changedFields(sent, theirs);
  return base === null || !changedFields(base, sent).some((field) => since.includes(field));
}

/**
 * Reads from a pull whether a push that had no answer arrived. If it did, its edits must not be
 * written again: that would undo a Reopen made there since, or an Undo made here.
 */
export function settleUnanswered(draft: Draft, pulled: ReadonlyMap<RecordKey, Change>): void {
  const unanswered = [...draft.before.outbox.keys()].flatMap((key) => {
    const unsent = draft.unsent(key);
    return unsent?.sent ? { key, unsent, sent: unsent.sent, theirs: pulled.get(key) } : [];
  });
  // A push is stored whole or not at all, so one edit that only this device made speaks for the rest.
  const arrived = unanswered.some(
    ({ unsent, sent, theirs }) => !unsent.automatic && isTraceOf(sent, theirs),
  );

  for (const { key, unsent, sent, theirs } of unanswered) {
    const isBehind = theirs && compareVersions(theirs, sent) >= 0;
    if (isBehind && (arrived || buildsOn(unsent.base, sent, theirs))) acknowledge(draft, key, sent);
    else draft.queue(key, { base: unsent.base, automatic: unsent.automatic });
  }
}
