import { MEGABYTE, type PullAnswer } from "@hourfern/core/contracts";
import { toInstant } from "@hourfern/core/time";

import type { Services } from "../services";
import type { PageSize } from "../store";
import { fromCursor, toCursor } from "./change-time";

const PAGE: PageSize = { rows: 2000, bytes: 2 * MEGABYTE };

/** One `PullAnswer` as JSON. Records are stored as JSON text, and go out without being parsed. */
export async function pull(
  { store, now }: Services,
  userId: string,
  cursor?: string,
): Promise<string> {
  const since = cursor ? fromCursor(cursor) : 0;
  const rows = await store.records.changedAfter(userId, since, PAGE);
  const changes = rows.map(({ json }) => json).join(",");
  const rest: Omit<PullAnswer, "changes"> = {
    pulledAt: toCursor(rows.at(-1)?.changedAt ?? since),
    hasMore: rows.length === PAGE.rows || Buffer.byteLength(changes) >= PAGE.bytes,
    serverTime: toInstant(now()),
  };
  return `{"changes":[${changes}],${JSON.stringify(rest).slice(1)}`;
}
