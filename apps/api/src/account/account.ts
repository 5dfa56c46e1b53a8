import type { AccountInfo } from "@hourfern/core/contracts";

import { codesToAddress, feedReads, wrongPasswordsForAddress } from "../auth/limits";
import { needsCurrentPassword } from "../auth/passwords";
import { accountOf } from "../auth/sessions";
import { lift } from "../auth/throttle";
import type { Services } from "../services";
import type { Session } from "../store";

export async function readAccount(services: Services, session: Session): Promise<AccountInfo> {
  const account = await accountOf(services, session);
  return {
    userId: account.id,
    email: account.email,
    hasPassword: account.passwordHash !== null,
    needsCurrentPassword: needsCurrentPassword(account, session, services.now()),
    feedOn: account.feedHash !== null,
  };
}

export async function deleteAccount(services: Services, session: Session): Promise<void> {
  const account = await accountOf(services, session);
  await lift(services, [
    ...codesToAddress(account.email),
    wrongPasswordsForAddress(account.email),
    feedReads(account.id),
  ]);
  await services.store.accounts.erase(account);
  services.store.signals.publish({ userId: account.id, changedAt: null });
}
