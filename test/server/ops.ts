import type { Change, Task } from "@hourfern/core/records";

import { instant, newId } from "../support/builders";

const STAMPED = { userId: null, updatedAt: instant("2027-01-11 09:00") };

export function taskOp(task: Task, fields: object = {}): Change<"task"> {
  return { kind: "task", record: { ...task, ...fields } };
}

/** A plan with one block, from 14:00 to 15:00 in Berlin. */
export function planOp(taskId: string, planVersion = 1, date = "2027-01-11"): Change<"plan"> {
  const times = { date, start: instant(`${date} 14:00`), end: instant(`${date} 15:00`) };
  const block = { ...STAMPED, ...times, id: newId(), deleted: false, taskId, planVersion };
  return {
    kind: "plan",
    record: { ...STAMPED, planVersion, blocks: [{ ...block, state: "planned" }] },
  };
}

export function endpointOp(pushToken: string): Change<"deviceEndpoint"> {
  return {
    kind: "deviceEndpoint",
    record: {
      ...STAMPED,
      id: newId(),
      deleted: false,
      platform: "ios",
      pushToken,
      endpointRef: "phone",
    },
  };
}
