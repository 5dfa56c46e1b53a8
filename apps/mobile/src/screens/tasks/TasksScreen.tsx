import { hasArchivedTasks, type TaskFilter } from "@hourfern/core/task-list";
import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from "react";
import { View, type TextInput } from "react-native";

import { AddButton } from "@/components/AddButton";
import { ChoiceChips } from "@/components/ChoiceChips";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { useEngineState } from "@/state/runtime-context";

import { FILTERS } from "./filters";
import { TaskList } from "./TaskList";

function SearchableTaskList(): ReactNode {
  const [filter, setFilter] = useState<TaskFilter>("all");
  const [query, setQuery] = useState("");
  const hasArchived = useEngineState(({ records }) => hasArchivedTasks(records));
  const filters = FILTERS.filter(
    ({ value }) => value !== "archived" || hasArchived || value === filter,
  );

  const searchRef = useRef<TextInput>(null);
  const { search } = useLocalSearchParams<{ search?: string }>();
  useEffect(() => {
    if (!search) return;
    searchRef.current?.focus();
    router.setParams({ search: undefined });
  }, [search]);

  return (
    <>
      <View className="gap-1 px-[16px] pb-1">
        <SearchField ref={searchRef} label="Search tasks" value={query} onChangeText={setQuery} />
        <ChoiceChips
          hideLabel
          label="Show"
          fill={false}
          options={filters}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <TaskList
        filter={useDeferredValue(filter)}
        query={useDeferredValue(query)}
        onFilter={setFilter}
        onClearSearch={() => setQuery("")}
      />
    </>
  );
}

export function TasksScreen(): ReactNode {
  return (
    <Screen
      title="Tasks"
      scroll={false}
      floating={<AddButton />}
      actions={
        <View className="-mr-[10px] flex-row">
          <IconButton
            icon="duplicate-outline"
            label="Add many"
            onPress={() => router.push("/brain-dump")}
          />
          <IconButton
            icon="stats-chart-outline"
            label="Week in review"
            onPress={() => router.push("/review")}
          />
        </View>
      }
    >
      <SearchableTaskList />
    </Screen>
  );
}
