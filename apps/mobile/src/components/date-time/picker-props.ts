import type { IsoDate } from "@hourfern/core/time";

export interface PickerProps {
  mode: "date" | "time";
  label: string;
  /** "YYYY-MM-DD" or "HH:mm", as `mode` says. */
  value: string | null;
  onChange: (value: string) => void;
  min?: IsoDate;
  isInvalid: boolean;
}
