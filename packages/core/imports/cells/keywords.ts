import type { Context, Priority } from "../../records";
import { plainWord } from "../columns";
import { DELETED, FINISHED } from "../task-file";

/** Makes a reader from the words that stand for each value. */
function keywords<Value>(...meanings: [Value, string][]): (text: string) => Value | null {
  const values = new Map(
    meanings.flatMap(([value, words]) => words.split(" ").map((word) => [word, value] as const)),
  );
  return (text) => values.get(text) ?? values.get(plainWord(text.replace(/[.,]0+$/, ""))) ?? null;
}

export const readPriority = keywords<Priority>(
  ["high", "high highest urgent critical h 1 p1 a !!! hoch haute alta"],
  ["medium", "medium normal med mid m 2 p2 b !! mittel normale moyenne media"],
  ["low", "low lowest l 3 4 5 p3 p4 c ! niedrig basse baja"],
);

export const readImportance = keywords(
  [1, "1 lowest"],
  [2, "2 low"],
  [3, "3 medium normal"],
  [4, "4 high"],
  [5, "5 highest"],
);

const readContext = keywords<Context>(
  ["work", "work business office job arbeit geschaftlich travail trabajo"],
  ["private", "private personal home family privat personlich personnel"],
);

export const readYesOrNo = keywords(
  [true, "yes y true 1 x ✓ ✔ ja wahr oui vrai si verdadero"],
  [false, "no n false 0 nein falsch non faux falso"],
);

/** Why a task with this status is not planned. Any other status means that it is open. */
export const readClosedStatus = keywords(
  [
    FINISHED,
    "done completed complete finished closed resolved erledigt abgeschlossen termine terminee completada",
  ],
  [
    DELETED,
    "deleted cancelled canceled trashed wontdo geloscht abgebrochen annule annulee cancelada",
  ],
  ["Archived", "archived archiviert"],
);

const FULL_OR_DATED = /^100\b|\b20\d\d\b|\d[./-]\w+[./-]\d/;

/** A column such as "Completed" holds a tick, a word, a percentage or a date. */
export function isTicked(text: string): boolean {
  return readYesOrNo(text) ?? (readClosedStatus(text) !== null || FULL_OR_DATED.test(text));
}

/** The context that a list, folder or category of this name stands for, if any does. */
export function contextNamedBy(...names: string[]): Context | undefined {
  return (
    names
      .flatMap((name) => name.split(/[,;]/))
      .map(readContext)
      .find(Boolean) ?? undefined
  );
}
