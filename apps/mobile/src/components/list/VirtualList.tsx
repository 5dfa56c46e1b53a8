import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useImperativeHandle, useRef, type ReactElement } from "react";

import { sizes } from "@/theme";

import type { VirtualListProps } from "./virtual-list-props";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };

/** A list that renders only the rows near its viewport. */
export function VirtualList<Item>({
  ref,
  items,
  getKey,
  getType,
  renderItem,
  header,
  paddingBottom,
  onLoad,
  onVisibleItemsChange,
}: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => void listRef.current?.scrollToIndex({ index, animated: false }),
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  }));

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      getItemType={getType}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      // When enabled, the list would follow a row that Not now sends to another day.
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={onLoad}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={
        onVisibleItemsChange &&
        (({ viewableItems }) => onVisibleItemsChange(viewableItems.map(({ item }) => item)))
      }
    />
  );
}
