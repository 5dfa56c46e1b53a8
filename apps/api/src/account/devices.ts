import type { SignedInDevice } from "@hourfern/core/contracts";
import { toInstant } from "@hourfern/core/time";

import { endSession, liveSessions } from "../auth/sessions";
import { ApiError } from "../http/api-error";
import type { Services } from "../services";
import type { Session } from "../store";

/** The asking device first, then the most recently used. */
export async function listDevices(services: Services, asking: Session): Promise<SignedInDevice[]> {
  const sessions = await liveSessions(services, asking.userId);
  return sessions
    .toSorted((one, other) => other.lastUsedAt - one.lastUsedAt)
    .map(({ id, deviceName, createdAt, lastUsedAt }) => ({
      id,
      name: deviceName,
      signedInAt: toInstant(createdAt),
      lastSeenAt: toInstant(lastUsedAt),
      current: id === asking.id,
    }))
    .toSorted((one, other) => Number(other.current) - Number(one.current));
}

export async function signOutDevice(
  services: Services,
  asking: Session,
  id: string,
): Promise<void> {
  const sessions = await services.store.sessions.ofUser(asking.userId);
  const session = sessions.find((candidate) => candidate.id === id);
  if (!session) throw new ApiError("not_found", "That device is already signed out.");
  await endSession(services, session);
}
