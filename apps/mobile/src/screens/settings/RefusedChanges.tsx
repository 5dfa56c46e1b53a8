import type { Change, Kind } from "@hourfern/core/records";
import { refusedChanges } from "@hourfern/core/sync";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { countOf } from "@/lib/labels";
import { useEngineState, useRuntime } from "@/state/runtime-context";

const MAX_NAMED = 3;

const KIND_NAMES: Partial<Record<Kind, string>> = {
  settings: "Settings",
  timeWindow: "A time window",
  blockedDate: "A blocked date",
  deviceEndpoint: "This phone’s registration",
};

function nameOf({ kind, record }: Change): string {
  if ("title" in record) return `“${record.title}”`;
  return "name" in record ? `“${record.name}”` : (KIND_NAMES[kind] ?? "The plan");
}

/** What the server turned down, and why. It stays on this device all the same. */
export function RefusedChanges(): ReactNode {
  const { account } = useRuntime();
  const outbox = useEngineState((state) => state.outbox);
  const records = useEngineState((state) => state.records);
  const refused = refusedChanges({ outbox, records });
  if (refused.length === 0) return null;

  const lines = refused
    .slice(0, MAX_NAMED)
    .map(({ subject, reason }) => `${nameOf(subject)}: ${reason}`);
  const rest = refused.length > MAX_NAMED ? [`And ${refused.length - MAX_NAMED} more.`] : [];
  return (
    <Notice
      tone="risk"
      icon="alert-circle-outline"
      title={`${countOf(refused.length, "change is", "changes are")} only on this device`}
      message={[...lines, ...rest].join("\n")}
    >
      <Button variant="secondary" label="Send again" onPress={() => void account.retry()} />
    </Notice>
  );
}
