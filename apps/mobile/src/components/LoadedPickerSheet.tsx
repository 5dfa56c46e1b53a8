import type { ComponentProps, ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/lib/use-colors";
import type { Loaded } from "@/lib/use-loaded";

import { EmptyState } from "./EmptyState";
import { PickerSheet, type PickerOption } from "./PickerSheet";

type Props = Omit<ComponentProps<typeof PickerSheet>, "options" | "placeholder"> & {
  options: Loaded<PickerOption[]>;
};

/** A picker for a list that is loaded on demand. The current choice stands first. */
export function LoadedPickerSheet({
  options: { value = [], failed, retry },
  ...picker
}: Props): ReactNode {
  const colors = useColors();
  const isChosen = (option: PickerOption): boolean => picker.selected.includes(option.value);
  return (
    <PickerSheet
      {...picker}
      options={[...value.filter(isChosen), ...value.filter((option) => !isChosen(option))]}
      placeholder={
        failed ? (
          <EmptyState
            icon="cloud-offline-outline"
            title="The list could not be loaded"
            message="Check your connection."
            action={{ label: "Try again", onPress: retry }}
          />
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.accent} className="p-8" />
        )
      }
    />
  );
}
