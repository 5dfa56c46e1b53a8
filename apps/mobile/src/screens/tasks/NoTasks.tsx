import type { Records } from "@hourfern/core/records";
import { listTasks, searchTasks } from "@hourfern/core/task-list";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";

import { FILTERS, type ListChoice } from "./filters";

const NOTHING_THERE = {
  all: { icon: "leaf-outline", title: "No open tasks" },
  work: { icon: "briefcase-outline", title: "No open work tasks" },
  private: { icon: "home-outline", title: "No open private tasks" },
  done: { icon: "checkmark-done-outline", title: "Nothing finished yet" },
  archived: { icon: "archive-outline", title: "Nothing archived" },
} as const;

export function NoTasks({
  records,
  filter,
  query,
  onFilter,
  onClearSearch,
}: ListChoice & { records: Records }): ReactNode {
  if (query.trim() === "") {
    const action =
      filter === "done" || filter === "archived"
        ? { label: "Show open tasks", onPress: () => onFilter("all") }
        : { label: "Add a task", onPress: () => router.push("/editor") };
    return <EmptyState {...NOTHING_THERE[filter]} action={action} />;
  }
  const elsewhere = FILTERS.find(
    ({ value }) => searchTasks(listTasks(records, value), query).length > 0,
  );
  return (
    <EmptyState
      icon="search-outline"
      title={elsewhere ? "No match in this list" : "No task has that title"}
      action={
        elsewhere
          ? {
              label: `Show matches under ${elsewhere.label}`,
              onPress: () => onFilter(elsewhere.value),
            }
          : { label: "Show all tasks", onPress: onClearSearch }
      }
    />
  );
}
