import type { ReactNode } from "react";

export interface LayerProps {
  label: string;
  /** Escape, or Android's Back. */
  onClose: () => void;
  children: ReactNode;
}
