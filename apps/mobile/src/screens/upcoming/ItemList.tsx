import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { View } from "react-native";

import { AgendaRow } from "@/components/AgendaRow";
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

interface ItemListProps extends Omit<FlashListProps<Item>, "renderItem"> {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
}

export function ItemList(props: ItemListProps): ReactElement {
  // Scrolling to a row ignores the list's own padding, so the last row carries it.
  const { paddingBottom, ...sides } = LIST_PADDING;
  const lastKey = props.data.at(-1)?.key;
  return (
    <FlashList
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <View className="pb-2.5" style={item.key === lastKey && { paddingBottom }}>
          {contentOf(item)}
        </View>
      )}
      contentContainerStyle={sides}
      // Left on, the list would follow a row that Not now sends to another day.
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      {...props}
    />
  );
}
