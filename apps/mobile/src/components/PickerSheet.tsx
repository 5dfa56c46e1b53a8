import { foldText } from "@hourfern/core/search";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";

import { useLayout } from "@/lib/use-layout";
import { sizes } from "@/theme";

import { EmptyState } from "./EmptyState";
import { Icon } from "./Icon";
import type { VirtualListHandle } from "./list/virtual-list-props";
import { VirtualList } from "./list/VirtualList";
import { Row } from "./Row";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";

export interface PickerOption {
  value: string;
  label: string;
  hint?: string;
  /** More words that find the option, without being shown. */
  keywords?: string;
}

interface Props {
  title: string;
  searchLabel: string;
  options: readonly PickerOption[];
  selected: readonly string[];
  /** Renders the options as checkboxes. */
  isMultiSelect?: boolean;
  onPick: (value: string) => void;
  onClose: () => void;
  footer?: ReactNode;
  /** Shown while there are no options at all. */
  placeholder?: ReactElement;
}

/** Options that have every word of the query, those whose label starts with it first. */
function matching(options: readonly PickerOption[], query: string): readonly PickerOption[] {
  const wanted = foldText(query.trim());
  if (wanted === "") return options;
  const words = wanted.split(/\s+/);
  const found = options.filter(({ label, hint = "", keywords = "" }) => {
    const text = foldText(`${label} ${hint} ${keywords}`);
    return words.every((word) => text.includes(word));
  });
  const leads = ({ label }: PickerOption): boolean => foldText(label).startsWith(wanted);
  return [...found.filter(leads), ...found.filter((option) => !leads(option))];
}

interface OptionRowProps {
  option: PickerOption;
  isSelected: boolean;
  isCheckbox: boolean;
  onPress: () => void;
}

function OptionRow({
  option: { label, hint },
  isSelected,
  isCheckbox,
  onPress,
}: OptionRowProps): ReactElement {
  const rowProps = { label, hint, onPress, chevron: false, className: "border-b border-border" };
  if (isCheckbox) {
    const icon = <Icon name={isSelected ? "checkbox" : "square-outline"} tone="accent" />;
    return <Row {...rowProps} role="checkbox" aria-checked={isSelected} trailing={icon} />;
  }
  return (
    <Row
      {...rowProps}
      aria-label={isSelected ? `${label}, selected` : undefined}
      trailing={isSelected && <Icon name="checkmark" tone="accent" />}
    />
  );
}

/** A long list to choose from, with search. */
export function PickerSheet({
  searchLabel,
  options,
  selected,
  isMultiSelect = false,
  onPick,
  placeholder,
  ...sheet
}: Props): ReactNode {
  const [query, setQuery] = useState("");
  const listRef = useRef<VirtualListHandle>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query]);
  // On a phone the keyboard would hide the list before it has been seen.
  const hasRoomToType = useLayout() !== "phone";
  const matches = matching(options, query);
  const emptyState = (options.length === 0 && placeholder) || (
    <EmptyState icon="search-outline" title="Nothing found" message="Try another spelling." />
  );
  return (
    <Sheet scroll={false} {...sheet}>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        autoFocus={hasRoomToType}
        className="mx-[16px]"
      />
      <VirtualList
        ref={listRef}
        items={matches}
        getKey={({ value }) => value}
        header={matches.length === 0 ? emptyState : undefined}
        paddingBottom={sizes.gutter}
        renderItem={(item) => (
          <OptionRow
            option={item}
            isSelected={selected.includes(item.value)}
            isCheckbox={isMultiSelect}
            onPress={() => onPick(item.value)}
          />
        )}
      />
    </Sheet>
  );
}
