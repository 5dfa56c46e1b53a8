import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState, type ComponentProps } from "react";

import type { VirtualListHandle } from "@/components/list/virtual-list-props";

import type { ItemList } from "./ItemList";
import type { Item } from "./items";

interface SectionScroll {
  /** The section last gone to while it is on screen, and otherwise the topmost one. */
  section: string;
  goTo: (section: string) => void;
  listProps: Omit<ComponentProps<typeof ItemList>, "items">;
}

function scrollTo(list: VirtualListHandle | null, items: readonly Item[], section: string): void {
  const index = items.findIndex((item) => item.section === section);
  if (index >= 0) list?.scrollToIndex(index);
}

/** Ties a list to its sections, and to a link such as `/upcoming?show=unscheduled`. */
export function useSectionScroll(items: readonly Item[], first: string): SectionScroll {
  const list = useRef<VirtualListHandle>(null);
  const [loaded, setLoaded] = useState(false);
  const [shown, setShown] = useState({ section: first, chosen: false });
  const { show } = useLocalSearchParams<{ show?: string }>();

  useEffect(() => {
    if (!show || !loaded) return;
    scrollTo(list.current, items, show);
    router.setParams({ show: undefined });
  }, [show, loaded, items]);

  return {
    section: shown.section,
    goTo: (section) => {
      setShown({ section, chosen: true });
      scrollTo(list.current, items, section);
    },
    listProps: {
      ref: list,
      onLoad: () => setLoaded(true),
      onVisibleItemsChange: (visibleItems) => {
        const sections = visibleItems.map((item) => item.section);
        setShown((before) => {
          const top = sections[0] ?? before.section;
          const stays = before.chosen ? sections.includes(before.section) : top === before.section;
          return stays ? before : { section: top, chosen: false };
        });
      },
    },
  };
}
