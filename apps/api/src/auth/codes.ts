import { CODE_LIFETIME_MIN, type CodeSignIn, type SignedIn } from "@hourfern/core/contracts";
import { MINUTE_MS } from "@hourfern/core/time";

import { ApiError } from "../http/api-error";
import { codeMail } from "../mail/code-mail";
import type { Services } from "../services";
import {
  codesFromClient,
  codesToAddress,
  resendWait,
  wrongGuessesFromClient,
  wrongPasswordsForAddress,
} from "./limits";
import { matchesSlowHash, newCode, slowHash } from "./secrets";
import { startSession } from "./sessions";
import { charge, lift, refund } from "./throttle";

const TRIES_PER_CODE = 5;

const WRONG_CODE = "That code is wrong. Check the latest mail and try again.";
const SPENT_CODE = "That code no longer works. Ask for a new one.";
const NOT_SENT = "The code could not be sent. Check the address, or try again shortly.";

function codeError(message: string): ApiError {
  return new ApiError("wrong_credentials", message, { field: "code" });
}

/** Never looks at the accounts, so neither its answer nor its timing tells who has one. */
export async function sendCode(services: Services, email: string, ip: string): Promise<void> {
  await charge(services, [codesFromClient(ip), ...codesToAddress(email)]);
  const code = newCode();
  const codeHash = await slowHash(code);
  const expiresAt = services.now() + CODE_LIFETIME_MIN * MINUTE_MS;
  await services.store.codes.put({ email, codeHash, triesLeft: TRIES_PER_CODE, expiresAt });
  try {
    await services.mailer.send(codeMail(email, code));
  } catch (cause) {
    // The code could be guessed at meanwhile, so it still counts. Only the wait is lifted.
    await lift(services, [resendWait(email)]);
    throw new ApiError("unavailable", NOT_SENT, { cause });
  }
}

export async function signInWithCode(
  services: Services,
  { email, code, deviceName }: CodeSignIn,
  ip: string,
): Promise<SignedIn> {
  const { codes, accounts } = services.store;
  const guess = [wrongGuessesFromClient(ip)];
  await charge(services, guess);
  const codeHash = await codes.spendTry(email, services.now());
  if (codeHash && !(await matchesSlowHash(code, codeHash))) throw codeError(WRONG_CODE);
  await refund(services, guess);
  if (!codeHash || !(await codes.redeem(email, codeHash))) throw codeError(SPENT_CODE);

  // The address's owner has shown up, and may want a code for their next device at once.
  await lift(services, [...codesToAddress(email), wrongPasswordsForAddress(email)]);
  const account = await accounts.findOrCreate(email);
  return startSession(services, account.id, "code", deviceName);
}
