import { z } from "zod";

import { InputError } from "../../records";
import { mapInSteps } from "../../steps";
import { DAY_MS, toInstant } from "../../time";
import { dateFields } from "../cells/dates";
import { contextNamedBy } from "../cells/keywords";
import {
  checkItemCount,
  DELETED,
  FINISHED,
  valueReader,
  type Found,
  type ReadContext,
  type TaskFile,
} from "../task-file";

const text = z.string().catch("");

const taskSchema = z.object({
  id: text,
  title: text,
  notes: text,
  status: text,
  due: text,
  deleted: z.boolean().catch(false),
});

const listSchema = z.object({ title: text, items: z.array(taskSchema).default([]) });

/** Takeout holds all lists, and the API gives one. */
const exportSchema = z.union([
  listSchema.extend({ kind: z.literal("tasks#tasks") }).transform((list) => [list]),
  z.object({ items: z.array(listSchema) }).transform(({ items }) => items),
]);

type Item = z.infer<typeof taskSchema> & { list: string; place: string };

/** A due date is written as its midnight in UTC, and means that date wherever the user is. */
function dateMeant(due: string): string {
  const epochMs = /T.*[+-]/.test(due) ? Date.parse(due) : NaN;
  return (epochMs % DAY_MS === 0 ? toInstant(epochMs) : due).replace(/T\d.*/, "");
}

function taskOf(
  { id, list, place, title, notes, status, due, deleted }: Item,
  context: ReadContext,
): Found {
  if (deleted) return { place, title, reason: DELETED };
  if (status === "completed") return { place, title, reason: FINISHED };
  const { read, unread } = valueReader();
  const day = read("Due", due, (instant) => context.when(dateMeant(instant)));
  const fields = { ...dateFields(undefined, day, context.zone), context: contextNamedBy(list) };
  return { place, title, notes, identity: id ? [id] : [title, notes, due], fields, unread };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new InputError("The file is cut off or damaged: it is not valid JSON. Export it again.");
  }
}

export function googleTasksFile(json: string): TaskFile {
  const { data: lists } = exportSchema.safeParse(parseJson(json));
  if (!lists) {
    throw new InputError(
      "This JSON file is not a Google Tasks export. To bring back a Hourfern export, use Restore in Settings.",
    );
  }
  const items = lists.flatMap(({ title: list, items: tasks }) =>
    tasks.map((task, index) => ({ ...task, list, place: `${list || "List"}, item ${index + 1}` })),
  );
  checkItemCount(items.length);
  return {
    source: "Google Tasks",
    find: (context) => mapInSteps(items, (item) => taskOf(item, context)),
  };
}
