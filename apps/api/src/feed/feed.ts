import { planToIcs } from "@hourfern/core/plan-calendar";
import { emptyRecords, withChanges, type Records } from "@hourfern/core/records";
import { daysBetween } from "@hourfern/core/time";

import { feedReads } from "../auth/limits";
import { digest, newToken } from "../auth/secrets";
import { charge } from "../auth/throttle";
import { notFoundError } from "../http/api-error";
import type { Services } from "../services";
import type { RecordStore } from "../store";
import { changeIn } from "../sync/verdict";

/** Twice the planner's horizon. A block in the year 9999 would have repeats expanded up to it. */
const MAX_DAYS_AHEAD = 28;

async function recordsBehindPlan(store: RecordStore, userId: string): Promise<Records> {
  const singles = await store.read(userId, ["settings", "plan"]);
  const { plan, ...rest } = withChanges(emptyRecords("UTC"), singles.map(changeIn));
  const blocks = plan.blocks.filter(
    ({ date }) => daysBetween(plan.updatedAt, date) <= MAX_DAYS_AHEAD,
  );

  const series = await store.ofKind(userId, "series");
  // A repeat's coming instances follow from its earlier ones, which the plan does not name.
  const tasks =
    series.length > 0
      ? await store.ofKind(userId, "task")
      : await store.read(
          userId,
          blocks.map(({ taskId }) => `task:${taskId}` as const),
        );
  return withChanges({ ...rest, plan: { ...plan, blocks } }, [...series, ...tasks].map(changeIn));
}

/** Gives a new token, which revokes the one before it. */
export async function startFeed({ store }: Services, userId: string): Promise<string> {
  const token = newToken();
  await store.accounts.update(userId, { feedHash: digest(token) });
  return token;
}

export function stopFeed({ store }: Services, userId: string): Promise<void> {
  return store.accounts.update(userId, { feedHash: null });
}

export async function readFeed(services: Services, token: string): Promise<string> {
  const account = await services.store.accounts.findBy("feedHash", digest(token));
  if (!account) throw notFoundError();
  await charge(services, [feedReads(account.id)]);
  return planToIcs(await recordsBehindPlan(services.store.records, account.id));
}
