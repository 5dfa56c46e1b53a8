import { deletion } from "@hourfern/core/records";
import { toInstant } from "@hourfern/core/time";

import type { Services } from "../services";
import type { Session } from "../store";
import { saveChanges } from "./save";
import { changeIn } from "./verdict";

/** Leaves a blank tombstone, so that the other devices forget the endpoint as well. */
export async function removeEndpointsOf(services: Services, session: Session): Promise<void> {
  const blank = { pushToken: "", endpointRef: "", updatedAt: toInstant(services.now()) };
  const rows = await services.store.records.ofSession(session);
  const deletions = rows
    .map(changeIn)
    .filter((change) => change.kind === "deviceEndpoint")
    .map(({ kind, record }) => deletion(kind, { ...record, ...blank }));
  if (deletions.length > 0) await saveChanges(services, session, deletions);
}
