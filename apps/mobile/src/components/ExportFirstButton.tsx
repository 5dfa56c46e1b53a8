import type { ReactNode } from "react";

import { useExport } from "@/lib/use-export";

import { Button } from "./Button";

/** Offered wherever the next tap would remove data. */
export function ExportFirstButton(): ReactNode {
  const exportData = useExport();
  return (
    <Button
      variant="secondary"
      icon="share-outline"
      label="Export a copy first"
      onPress={() => void exportData("everything")}
    />
  );
}
