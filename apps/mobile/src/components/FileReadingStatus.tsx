import type { ReactNode } from "react";

import { useAnnouncement } from "@/lib/use-announcement";
import type { FileReading } from "@/lib/use-file-reader";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Notice } from "./Notice";
import { ProgressBar } from "./ProgressBar";

export function FileReadingStatus({ progress, error }: FileReading): ReactNode {
  useAnnouncement(error);
  if (error) {
    return (
      <Notice
        role="alert"
        tone="risk"
        icon="alert-circle-outline"
        title="Nothing was imported"
        message={error}
      />
    );
  }
  if (progress === null) return null;
  return (
    <Card className="gap-2">
      <AppText variant="row">Reading the file… {Math.floor(progress * 100)}%</AppText>
      <ProgressBar value={progress} label="Reading the file" />
    </Card>
  );
}
