import { readChange, type PushAnswer, type RefusedOp } from "@hourfern/core/contracts";
import { InputError, type Change } from "@hourfern/core/records";
import { toInstant } from "@hourfern/core/time";
import { z } from "zod";

import type { Services } from "../services";
import type { Session } from "../store";
import type { Refusal } from "./capacity";
import { saveChanges } from "./save";

const labelField = z.string().max(64).nullable().catch(null);

/** Whatever a refused op offers by way of a name. */
const opNameSchema = z
  .object({ kind: labelField, record: z.object({ id: labelField }).nullable().catch(null) })
  .catch({ kind: null, record: null });

function refusedOp(op: unknown, index: number, refusal: Refusal): RefusedOp {
  const { kind, record } = opNameSchema.parse(op);
  return { index, kind, id: record?.id ?? null, ...refusal };
}

/** The owner comes from the token alone, whatever the op says. */
function readOp(op: unknown, userId: string): Change | Refusal {
  try {
    const change = readChange(op);
    change.record.userId = userId;
    if (change.kind === "plan") for (const block of change.record.blocks) block.userId = userId;
    return change;
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { code: "invalid", reason: error.message, field: error.field };
  }
}

export async function push(
  services: Services,
  session: Session,
  ops: unknown[],
): Promise<PushAnswer> {
  const readings = ops.map((op) => readOp(op, session.userId));
  const changes = readings.filter((reading) => "record" in reading);
  const { winners, refusals } = await saveChanges(services, session, changes);
  const refused = readings.flatMap((reading, index) => {
    const refusal = "record" in reading ? refusals.get(reading) : reading;
    return refusal ? [refusedOp(ops[index], index, refusal)] : [];
  });
  return { refused, winners, serverTime: toInstant(services.now()) };
}
