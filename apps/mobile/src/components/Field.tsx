import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";

export interface FieldProps {
  label: string;
  /** The control keeps `label` as its name. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  className?: string;
}

/** The box that typed and picked values share. */
export function fieldBox(isInvalid: boolean): string {
  return `min-h-[52px] rounded-md border bg-card px-3 ${isInvalid ? "border-risk" : "border-outline"}`;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className = "",
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && (
        <AppText variant="label" weight="semibold" tone="quiet">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="label" tone="quiet">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
