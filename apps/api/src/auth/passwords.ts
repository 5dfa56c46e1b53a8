import type { NewPassword, PasswordSignIn, SignedIn } from "@hourfern/core/contracts";
import { MINUTE_MS } from "@hourfern/core/time";

import { ApiError } from "../http/api-error";
import type { Services } from "../services";
import type { Account, Session } from "../store";
import { passwordsFromClient, wrongGuessesFromClient, wrongPasswordsForAddress } from "./limits";
import { matchesSlowHash, slowHash } from "./secrets";
import { accountOf, endSession, startSession } from "./sessions";
import { charge, lift, refund } from "./throttle";

/** For this long, a sign-in by code stands in for a forgotten password. */
const FRESH_CODE_MS = 15 * MINUTE_MS;

interface Guess {
  email: string;
  password: string;
  ip: string;
}

async function isRightPassword(
  services: Services,
  { email, password, ip }: Guess,
  passwordHash: string | null,
): Promise<boolean> {
  const [fromClient, forAddress] = [wrongGuessesFromClient(ip), wrongPasswordsForAddress(email)];
  await charge(services, [passwordsFromClient(ip), fromClient, forAddress]);
  if (passwordHash === null) {
    // Takes as long as a real check, so that the timing does not tell who has an account.
    await slowHash(password);
    return false;
  }
  if (!(await matchesSlowHash(password, passwordHash))) return false;
  await refund(services, [fromClient]);
  await lift(services, [forAddress]);
  return true;
}

export async function signInWithPassword(
  services: Services,
  { email, password, deviceName }: PasswordSignIn,
  ip: string,
): Promise<SignedIn> {
  const account = await services.store.accounts.findBy("email", email);
  const guess = { email, password, ip };
  if (!(await isRightPassword(services, guess, account?.passwordHash ?? null)) || !account) {
    const message = "Email or password is wrong. You can also sign in with a code.";
    throw new ApiError("wrong_credentials", message, { field: "password" });
  }
  return startSession(services, account.id, "password", deviceName);
}

export function needsCurrentPassword(account: Account, session: Session, now: number): boolean {
  const hasFreshCode = session.method === "code" && now - session.createdAt < FRESH_CODE_MS;
  return account.passwordHash !== null && !hasFreshCode;
}

/** Replacing a password signs the other devices out, since one may have used the old one. */
export async function setPassword(
  services: Services,
  session: Session,
  { password, currentPassword = "" }: NewPassword,
  ip: string,
): Promise<void> {
  const account = await accountOf(services, session);
  if (needsCurrentPassword(account, session, services.now())) {
    const guess = { email: account.email, password: currentPassword, ip };
    if (!(await isRightPassword(services, guess, account.passwordHash))) {
      const message = "Current password is wrong. If you forgot it, sign in again with a code.";
      throw new ApiError("wrong_current_password", message, { field: "currentPassword" });
    }
  }
  await charge(services, [passwordsFromClient(ip)]);
  await services.store.accounts.update(account.id, { passwordHash: await slowHash(password) });
  if (account.passwordHash === null) return;
  for (const other of await services.store.sessions.ofUser(account.id)) {
    if (other.id !== session.id) await endSession(services, other);
  }
}
