import type { Unsent } from "../device";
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

/** The sent version itself, or a done block that has been taken back since and still has its tick. */
function isTraceOf(sent: Change, theirs: Change | undefined): boolean {
  if (sent.kind === "planBlock" && theirs?.kind === "planBlock" && sent.record.doneAt) {
    return sent.record.doneAt === theirs.record.doneAt;
  }
  return isSameVersion(theirs, sent);
}

/** A later version that carries all of the sent edit has seen it. */
function buildsOnSent({ base, sent }: Unsent, theirs: Change): boolean {
  if (!base || !sent) return false;
  const since = changedFields(sent, theirs);
  return !changedFields(base, sent).some((field) => since.includes(field));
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
    if (isBehind && (arrived || buildsOnSent(unsent, theirs))) acknowledge(draft, key, sent);
    else draft.queue(key, { base: unsent.base, automatic: unsent.automatic });
  }
}
