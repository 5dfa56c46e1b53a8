import { InputError, taskDraftSchema, type TaskDraft } from "../records";
import type { CaptureContext } from "./context";
import { draftOfLine } from "./drafts";

const MAX_LINES = 500;

const BULLET =
  /^(?:[-*+>–—]\s+|[-•◦▪▫‣·●○■□→⁃]\s*|\(?(?:\d{1,3}|[a-z])\)\s*|\d{1,3}\.(?:\s+|(?=[^\d\s])))/;
const CHECK_BOX = /^(?:\[ ?\]|[☐◻⬜]\ufe0f?|(\[[x✓]\]|[☑☒✓✔✅]\ufe0f?))\s*/i;
const HEADING = /^#{1,6} |:$/;
const RULE = /^[-=*_~\s]*$/;

export interface ListItem {
  /** Counted from 1. */
  line: number;
  draft: TaskDraft;
  /** Why the line is left out unless the user ticks it. */
  doubt: "done" | "heading" | null;
  /** Why the line can't be added as it is. */
  error: string | null;
}

/** One task for each line of a typed or pasted list, without its bullet, number or check box. */
export function readList(text: string, context: CaptureContext): ListItem[] {
  const lines = text
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((raw, index) => ({ line: index + 1, words: raw.trim().replace(BULLET, "") }))
    .filter(({ words }) => !RULE.test(words.replace(CHECK_BOX, "")));
  if (lines.length > MAX_LINES) {
    throw new InputError(
      `The list has ${lines.length} lines, and the limit is ${MAX_LINES}. Add it in parts, or import it as a file in Settings.`,
    );
  }
  return lines.map(({ line, words }) => {
    const ticked = CHECK_BOX.exec(words)?.[1] !== undefined;
    const draft = draftOfLine(words.replace(CHECK_BOX, ""), context);
    return {
      line,
      draft,
      doubt: ticked ? "done" : HEADING.test(words) ? "heading" : null,
      error: taskDraftSchema.safeParse(draft).error?.issues[0]?.message ?? null,
    };
  });
}
