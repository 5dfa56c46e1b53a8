import { useState, type ReactNode } from "react";

import type { Edited } from "@/state/engine";

import { ChooseFileStep } from "./ChooseFileStep";
import { DoneStep } from "./DoneStep";
import type { PendingImport } from "./open-import";
import { PreviewStep } from "./PreviewStep";

export function ImportScreen(): ReactNode {
  const [step, setStep] = useState<PendingImport | Edited | null>(null);
  const restart = (): void => setStep(null);

  if (step === null) return <ChooseFileStep onRead={setStep} />;
  if ("undo" in step) return <DoneStep added={step} onRestart={restart} />;
  return <PreviewStep pending={step} onAdded={setStep} onCancel={restart} />;
}
