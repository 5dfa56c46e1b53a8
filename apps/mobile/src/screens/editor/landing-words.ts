import type { Landing } from "@hourfern/core/task-editing";
import { formatDuration } from "@hourfern/core/time";

import type { Format } from "@/lib/format";
import { datedLabel } from "@/lib/task-labels";

export interface LandingWords {
  text: string;
  /** Set where the user may want to change something. */
  warning?: string;
}

const TENSES = {
  before: {
    planned: "Will be planned",
    unplanned: "Will be unscheduled",
    done: "Will be marked done",
  },
  after: { planned: "Planned", unplanned: "Saved as unscheduled", done: "Marked done" },
};

const REASONS = {
  "no matching time window": "No time window can take it.",
  "horizon full": "The next two weeks have no room for it.",
};

const IN_SENTENCE = { inSentence: true };

function warningOf({ task, blocks, unscheduled }: Landing): string | undefined {
  if (unscheduled && blocks.length === 0) return REASONS[unscheduled.reason];
  if (unscheduled) return `${formatDuration(unscheduled.minutes)} of it found no room.`;
  return task.atRisk ? "It ends after its deadline." : undefined;
}

/** Says where a task goes, before or after it is saved. */
export function landingWords(
  landing: Landing,
  tense: keyof typeof TENSES,
  format: Format,
): LandingWords {
  const { task, blocks, startsLater } = landing;
  const { planned, unplanned, done } = TENSES[tense];
  if (task.status === "done") return { text: `${done}: that much time is already spent` };
  if (startsLater) {
    return { text: `${planned} from ${datedLabel("notBefore", startsLater, format, IN_SENTENCE)}` };
  }
  const warning = warningOf(landing);
  const [first] = blocks;
  if (!first) return { text: unplanned, warning };
  const when =
    blocks.length === 1
      ? format.dayTimeRange(first.start, first.end, IN_SENTENCE)
      : `in ${blocks.length} parts, from ${format.dayTime(first.start, IN_SENTENCE)}`;
  return { text: `${planned} ${when}`, warning };
}
