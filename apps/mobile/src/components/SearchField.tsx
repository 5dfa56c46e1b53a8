import type { ReactNode } from "react";
import { View } from "react-native";

import { BareInput, type InputProps } from "./BareInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className = "", ...input }: Props): ReactNode {
  return (
    <View className={`justify-center ${className}`}>
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[44px] rounded-md border border-border bg-card py-2 pl-[40px] pr-[44px]"
        {...input}
      />
      <View className="pointer-events-none absolute left-[12px]">
        <Icon name="search-outline" size={20} />
      </View>
      {input.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="quiet"
          onPress={() => input.onChangeText("")}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
