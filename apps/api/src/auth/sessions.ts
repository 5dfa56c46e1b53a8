import { randomUUID } from "node:crypto";

import type { SignedIn } from "@hourfern/core/contracts";
import { DAY_MS, MINUTE_MS } from "@hourfern/core/time";

import { signedOutError } from "../http/api-error";
import type { Services } from "../services";
import type { Account, Session } from "../store";
import { removeEndpointsOf } from "../sync/endpoints";
import { digest, newToken } from "./secrets";

const LAPSE_AFTER_MS = 90 * DAY_MS;
/** Use is noted only this often, so that most pulls write nothing. */
const TOUCH_EVERY_MS = 5 * MINUTE_MS;

function hasLapsed(session: Session, now: number): boolean {
  return now - session.lastUsedAt >= LAPSE_AFTER_MS;
}

export async function startSession(
  { store, now }: Services,
  userId: string,
  method: Session["method"],
  deviceName = "",
): Promise<SignedIn> {
  const token = newToken();
  await store.sessions.add({
    id: randomUUID(),
    userId,
    tokenHash: digest(token),
    deviceName: deviceName || "Unnamed device",
    method,
    createdAt: now(),
    lastUsedAt: now(),
  });
  return { token, userId };
}

export async function resumeSession({ store, now }: Services, token: string): Promise<Session> {
  const session = await store.sessions.find(digest(token));
  if (!session || hasLapsed(session, now())) throw signedOutError();
  if (now() - session.lastUsedAt >= TOUCH_EVERY_MS) await store.sessions.touch(session.id, now());
  return session;
}

export async function liveSessions({ store, now }: Services, userId: string): Promise<Session[]> {
  return (await store.sessions.ofUser(userId)).filter((session) => !hasLapsed(session, now()));
}

export async function accountOf({ store }: Services, session: Session): Promise<Account> {
  const account = await store.accounts.findBy("id", session.userId);
  if (!account) throw signedOutError();
  return account;
}

export async function endSession(services: Services, session: Session): Promise<void> {
  // The session goes last, so that a call that fails half way can be repeated.
  await removeEndpointsOf(services, session);
  await services.store.sessions.remove(session.id);
  services.store.signals.publish({ userId: session.userId, changedAt: null });
}

export async function endLapsedSessions(services: Services): Promise<void> {
  const lapsed = await services.store.sessions.unusedSince(services.now() - LAPSE_AFTER_MS);
  for (const session of lapsed) await endSession(services, session);
}
