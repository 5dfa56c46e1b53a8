import { formatDuration } from "@hourfern/core/time";

import { ApiError } from "../http/api-error";
import type { Services } from "../services";
import type { Limit } from "./limits";

function throttledError({ refusal }: Limit, waitMs: number): ApiError {
  const retryAfterSec = Math.ceil(waitMs / 1000);
  const wait =
    retryAfterSec <= 60 ? `${retryAfterSec} s` : formatDuration(Math.ceil(retryAfterSec / 60));
  return new ApiError("throttled", `${refusal} Try again in ${wait}.`, { retryAfterSec });
}

/**
 * Counts an attempt against all the limits, or throws and counts it against none. Call it before
 * the attempt, so that parallel ones can't slip through.
 */
export async function charge(services: Services, limits: Limit[]): Promise<void> {
  for (const [index, limit] of limits.entries()) {
    const waitMs = await services.store.counters.take(limit, services.now());
    if (waitMs > 0) {
      await refund(services, limits.slice(0, index));
      throw throttledError(limit, waitMs);
    }
  }
}

export async function refund({ store }: Services, limits: Limit[]): Promise<void> {
  for (const { key } of limits) await store.counters.giveBack(key);
}

export function lift({ store }: Services, limits: Limit[]): Promise<void> {
  return store.counters.reset(limits.map(({ key }) => key));
}
