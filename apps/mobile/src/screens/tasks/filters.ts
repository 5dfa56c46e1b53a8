import type { TaskFilter } from "@hourfern/core/task-list";

import { CONTEXT_OPTIONS } from "@/lib/labels";

export const FILTERS: readonly { value: TaskFilter; label: string }[] = [
  { value: "all", label: "All" },
  ...CONTEXT_OPTIONS,
  { value: "done", label: "Done" },
  { value: "archived", label: "Archived" },
];

export interface ListChoice {
  filter: TaskFilter;
  query: string;
  onFilter: (filter: TaskFilter) => void;
  onClearSearch: () => void;
}
