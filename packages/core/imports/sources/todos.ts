import {
  groupByUid,
  keywordOf,
  latestRevisions,
  parseLength,
  propertiesOf,
  roughMs,
  scanIcal,
  textOf,
  zonesOf,
  type Entry,
  type Zones,
} from "../../ical";
import { InputError } from "../../records";
import { mapInSteps, stage, type Steps } from "../../steps";
import { MINUTE_MS } from "../../time";
import { contextNamedBy } from "../cells/keywords";
import {
  checkItemCount,
  DELETED,
  FINISHED,
  type Found,
  type ReadContext,
  type SourceFields,
  type TaskFile,
} from "../task-file";
import { todoDates } from "./todo-dates";

function whyClosed(todo: Entry): string | undefined {
  const status = keywordOf(todo, "STATUS");
  if (status === "CANCELLED") return DELETED;
  // A reopened to-do can keep the time at which it was first completed.
  const looksDone = todo.has("COMPLETED") || textOf(todo, "PERCENT-COMPLETE") === "100";
  return status === "COMPLETED" || (status === "" && looksDone) ? FINISHED : undefined;
}

function priorityOf(todo: Entry): SourceFields["priority"] {
  const level = Number(textOf(todo, "PRIORITY"));
  if (!level) return undefined;
  if (level === 5) return "medium";
  return level < 5 ? "high" : "low";
}

function taskOf(
  todo: Entry,
  place: string,
  finished: readonly Entry[],
  zones: Zones,
  context: ReadContext,
): Found {
  const item = { place, title: textOf(todo, "SUMMARY") };
  const reason = whyClosed(todo);
  if (reason) return { ...item, reason };
  try {
    const dates = todoDates(todo, finished, zones, context);
    if (!dates) return { ...item, reason: FINISHED };
    const [estimate] = propertiesOf(todo, "ESTIMATED-DURATION");
    const notes = textOf(todo, "DESCRIPTION");
    return {
      ...item,
      notes,
      identity: todo.has("UID") ? [textOf(todo, "UID")] : [item.title, notes],
      fields: {
        ...dates.fields,
        priority: priorityOf(todo),
        context: contextNamedBy(textOf(todo, "CATEGORIES")),
        durationMin: estimate && roughMs(parseLength(estimate.value)) / MINUTE_MS,
      },
      unread: dates.unread,
    };
  } catch {
    return { ...item, reason: "Its dates can't be read" };
  }
}

export function* todosFile(text: string): Steps<TaskFile> {
  const file = yield* stage(0, 0.8, scanIcal(text));
  if (file.todos.length === 0 && file.events.length > 0) {
    throw new InputError(
      "The file holds events and no to-dos. To plan around them, add it under Calendars.",
    );
  }
  checkItemCount(file.todos.length);
  const groups = [...(yield* stage(0.8, 1, groupByUid(file.todos))).values()].map(latestRevisions);

  // Thunderbird writes each finished instance of a repeat as a further to-do with the same UID.
  const finishedOf = new Map<Entry, Entry[]>();
  for (const group of groups) {
    const wholes = group.filter((todo) => !todo.has("RECURRENCE-ID"));
    const finished = group.filter(whyClosed);
    for (const todo of wholes.length > 0 ? wholes : group) finishedOf.set(todo, finished);
  }

  return {
    source: "iCalendar to-dos",
    find(context) {
      const zones = zonesOf(file.zones, context.zone);
      return mapInSteps([...file.todos.entries()], ([index, todo]) => {
        const place = `To-do ${index + 1}`;
        const finished = finishedOf.get(todo);
        if (finished) return taskOf(todo, place, finished, zones, context);
        const reason = whyClosed(todo) ?? "Another version of a to-do in this file";
        return { place, title: textOf(todo, "SUMMARY"), reason };
      });
    },
  };
}
