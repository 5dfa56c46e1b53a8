import { listTasks, searchTasks } from "@hourfern/core/task-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import type { VirtualListHandle } from "@/components/list/virtual-list-props";
import { VirtualList } from "@/components/list/VirtualList";
import { LIST_PADDING } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { SectionHeading } from "@/components/SectionHeading";
import { usePlanView } from "@/lib/use-plan-view";

import type { ListChoice } from "./filters";
import { NoTasks } from "./NoTasks";
import { withHeadings, type ListItem } from "./sections";
import { TaskRow } from "./TaskRow";

function renderItem(item: ListItem): ReactElement {
  if ("heading" in item)
    return <SectionHeading title={item.heading} count={item.count} className="pb-1 pt-2" />;
  return (
    <View className="py-1">
      <TaskRow task={item.task} start={item.next?.start} />
    </View>
  );
}

export function TaskList(choice: ListChoice): ReactNode {
  const { filter, query } = choice;
  const { records, outlook } = usePlanView();
  const listed = listTasks(records, filter);
  const found = searchTasks(listed, query);
  const isSettled = filter === "done" || filter === "archived";

  const listRef = useRef<VirtualListHandle>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query]);

  if (found.length === 0) {
    return (
      <ScrollBody contentContainerStyle={LIST_PADDING}>
        <NoTasks records={records} {...choice} />
      </ScrollBody>
    );
  }
  return (
    <VirtualList<ListItem>
      // A new list starts at the top. The old one would first render the rows at its scroll offset.
      key={filter}
      ref={listRef}
      items={isSettled ? found : withHeadings(found, outlook.today)}
      getKey={(item) => ("heading" in item ? item.heading : item.task.id)}
      getType={(item) => ("heading" in item ? "heading" : "task")}
      renderItem={renderItem}
      paddingBottom={LIST_PADDING.paddingBottom}
    />
  );
}
