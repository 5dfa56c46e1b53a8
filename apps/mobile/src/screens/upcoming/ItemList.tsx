import type { ReactElement } from "react";
import { View } from "react-native";

import { AgendaRow } from "@/components/AgendaRow";
import type { VirtualListProps } from "@/components/list/virtual-list-props";
import { VirtualList } from "@/components/list/VirtualList";
import { LIST_PADDING } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";

import { DayHeading } from "./DayHeading";
import type { Item } from "./items";
import { UnscheduledCard } from "./UnscheduledCard";

function contentOf(item: Item): ReactElement {
  switch (item.type) {
    case "day":
      return <DayHeading day={item.day} />;
    case "unscheduled heading":
      return <SectionHeading title="Unscheduled" count={item.count} className="pt-2" />;
    case "unscheduled":
      return <UnscheduledCard task={item.task} rest={item.rest} />;
    default:
      return <AgendaRow entry={item.entry} />;
  }
}

type ItemListProps = Omit<VirtualListProps<Item>, "getKey" | "renderItem">;

export function ItemList(props: ItemListProps): ReactElement {
  // Scrolling to a row ignores the list's own padding, so the last row carries it.
  const { paddingBottom } = LIST_PADDING;
  const lastKey = props.items.at(-1)?.key;
  return (
    <VirtualList
      getKey={(item) => item.key}
      getType={(item) => item.type}
      renderItem={(item) => (
        <View className="pb-2.5" style={item.key === lastKey && { paddingBottom }}>
          {contentOf(item)}
        </View>
      )}
      {...props}
    />
  );
}
