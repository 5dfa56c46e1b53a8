import { editPatch, type DeviceData } from "@hourfern/core/device";
import { deletion, UNSTAMPED, type DeviceEndpoint } from "@hourfern/core/records";

import { warnOf } from "@/lib/warn";
import type { EndpointDetails, ReminderService } from "@/services/reminders";

import type { Account } from "../account";
import type { Engine, EngineState } from "../engine";
import type { PatchMaker } from "../step";

function ownEndpoint({ records, local }: DeviceData): DeviceEndpoint | undefined {
  const endpoint = local.endpointId ? records.deviceEndpoint.get(local.endpointId) : undefined;
  return endpoint?.deleted ? undefined : endpoint;
}

function registration(details: EndpointDetails): PatchMaker {
  return (data, context) => {
    if (!data.local.sync.signedIn) return {};
    // A deletion always wins, so a phone that signs in again needs a new id.
    const endpoint = ownEndpoint(data) ?? {
      ...UNSTAMPED,
      ...details,
      id: context.newId(),
      deleted: false,
    };
    // An iPhone gives no token while it is offline, and the earlier one still holds.
    const record = { ...endpoint, ...details, pushToken: details.pushToken || endpoint.pushToken };
    const patch = editPatch(data, [{ kind: "deviceEndpoint", record }], context);
    return record.id === data.local.endpointId
      ? patch
      : { ...patch, local: { endpointId: record.id } };
  };
}

const removal: PatchMaker = (data, context) => {
  const endpoint = ownEndpoint(data);
  if (!endpoint) return {};
  const patch = editPatch(data, [deletion("deviceEndpoint", endpoint)], context);
  return { ...patch, local: { endpointId: null } };
};

function isSignedIn({ status, local }: EngineState): boolean {
  return status === "ready" && local.sync.signedIn;
}

/** Gives a phone one DeviceEndpoint in its account, for as long as it is signed in. */
export function keepEndpoint(
  engine: Engine,
  service: ReminderService,
  account: Pick<Account, "onBeforeSignOut">,
): void {
  async function register(): Promise<void> {
    const details = await service.registerEndpoint();
    if (details) engine.transact(registration(details), null);
  }

  engine.store.subscribe((state, before) => {
    if (isSignedIn(state) && !isSignedIn(before))
      register().catch(warnOf("Registering this phone"));
  });
  account.onBeforeSignOut(() => engine.transact(removal, null));
}
