import { RESEND_WAIT_SEC } from "@hourfern/core/contracts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@hourfern/core/time";
import ipaddr from "ipaddr.js";

import type { Allowance } from "../store";
import { digest } from "./secrets";

export interface Limit extends Allowance {
  refusal: string;
}

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MANY_CODES = "Too many codes were sent to this address.";
const MANY_FROM_NETWORK = "Too many sign-in attempts came from your network.";

function limit(name: string, max: number, windowMs: number, refusal: string): Limit {
  return { key: digest(name), max, windowMs, refusal };
}

/** One subscriber has a whole IPv6 /64 to pick addresses from. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join(".");
}

export function resendWait(email: string): Limit {
  return limit(`resend ${email}`, 1, RESEND_WAIT_SEC * 1000, "A code is already on its way.");
}

export function codesToAddress(email: string): Limit[] {
  return [
    resendWait(email),
    limit(`hourly codes ${email}`, 6, HOUR_MS, MANY_CODES),
    limit(`daily codes ${email}`, 20, DAY_MS, MANY_CODES),
  ];
}

export function wrongPasswordsForAddress(email: string): Limit {
  const refusal = "Too many wrong passwords. You can still sign in with a code.";
  return limit(`passwords ${email}`, 10, QUARTER_HOUR_MS, refusal);
}

// A whole office can sit behind one client address, so its limits are wide.
export function codesFromClient(ip: string): Limit {
  return limit(`codes ${networkOf(ip)}`, 120, QUARTER_HOUR_MS, MANY_FROM_NETWORK);
}

export function wrongGuessesFromClient(ip: string): Limit {
  return limit(`guesses ${networkOf(ip)}`, 100, QUARTER_HOUR_MS, MANY_FROM_NETWORK);
}

/** Right passwords count too, since each costs the server a slow hash. */
export function passwordsFromClient(ip: string): Limit {
  return limit(`hashes ${networkOf(ip)}`, 300, QUARTER_HOUR_MS, MANY_FROM_NETWORK);
}

export function feedReads(userId: string): Limit {
  return limit(`feed ${userId}`, 60, QUARTER_HOUR_MS, "This calendar was fetched too often.");
}
