// FlashList reuses row elements in any order. In a browser that scrambles the Tab and screen reader
// order, and leaves the focus on a control that now belongs to another item.
import { useEffect, useImperativeHandle, useRef, type ReactElement } from "react";
import { Virtualizer, type VirtualizerHandle } from "virtua";

import { sizes } from "@/theme";

import type { VirtualListProps } from "./virtual-list-props";

const ESTIMATED_ROW_HEIGHT = 76;
/** A row with less than this inside the viewport does not count as visible. */
const MIN_VISIBLE_HEIGHT = 24;
/** Row 0 is the header, which has state and so stays mounted. Item `index` is row `index + 1`. */
const HEADER_ROW_INDEXES = [0];

export function VirtualList<Item>({
  ref,
  items,
  getKey,
  renderItem,
  header,
  paddingBottom,
  onLoad,
  onVisibleItemsChange,
}: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<VirtualizerHandle>(null);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => void listRef.current?.scrollToIndex(index + 1),
    scrollToTop: () => void listRef.current?.scrollTo(0),
  }));
  useEffect(() => void onLoad?.(), [onLoad]);

  function reportVisibleItems(): void {
    if (!listRef.current || !onVisibleItemsChange) return;
    const { findItemIndex, scrollOffset, viewportSize } = listRef.current;
    const firstRowIndex = findItemIndex(scrollOffset + MIN_VISIBLE_HEIGHT);
    const lastRowIndex = findItemIndex(scrollOffset + viewportSize - MIN_VISIBLE_HEIGHT);
    onVisibleItemsChange(items.slice(Math.max(firstRowIndex - 1, 0), lastRowIndex));
  }

  return (
    <div
      // Lets the keyboard scroll a list whose rows have no controls.
      tabIndex={0}
      className="min-h-0 flex-1 overflow-y-auto overflow-x-hidden"
      style={{ contain: "strict", paddingInline: sizes.gutter, paddingBottom }}
    >
      <Virtualizer
        ref={listRef}
        data={[null, ...items]}
        itemSize={ESTIMATED_ROW_HEIGHT}
        keepMounted={HEADER_ROW_INDEXES}
        onScroll={reportVisibleItems}
        onResize={reportVisibleItems}
      >
        {(item, rowIndex) =>
          item === null ? (
            <div key="header">{header}</div>
          ) : (
            <div key={`item ${getKey(item, rowIndex - 1)}`} className="flex flex-col">
              {renderItem(item)}
            </div>
          )
        }
      </Virtualizer>
    </div>
  );
}
