import type { ReactElement, Ref } from "react";

export interface VirtualListHandle {
  scrollToIndex: (index: number) => void;
  scrollToTop: () => void;
}

export interface VirtualListProps<Item> {
  ref?: Ref<VirtualListHandle>;
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  /** Phones reuse a row's views for another item of the same type. */
  getType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  paddingBottom?: number;
  /** Called once the list can be scrolled to an index. */
  onLoad?: () => void;
  onVisibleItemsChange?: (items: readonly Item[]) => void;
}
