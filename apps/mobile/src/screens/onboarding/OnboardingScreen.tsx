import { addUsualWindows, finishOnboarding, weeklyWindows } from "@hourfern/core/hours";
import {
  changeSettings,
  CONTEXTS,
  emptyRecords,
  withChanges,
  type Edit,
} from "@hourfern/core/records";
import { useEffect, useState, type ReactNode } from "react";
import { BackHandler, Platform } from "react-native";

import { chooseZone } from "@/state/choose-zone";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { HoursStep } from "./HoursStep";
import { StepFrame } from "./StepFrame";
import { WelcomeStep } from "./WelcomeStep";

/** The welcome with the time zone, then the hours of each context. */
const STEP_COUNT = 1 + CONTEXTS.length;

export function OnboardingScreen(): ReactNode {
  const runtime = useRuntime();
  const deviceZone = useEngineState((state) => state.records.settings.timeZone);
  // The steps edit a draft, so that nothing is stored until the last one.
  const [draft, setDraft] = useState(() => emptyRecords(deviceZone));
  const [step, setStep] = useState(0);
  const [furthestStep, setFurthestStep] = useState(0);
  const context = CONTEXTS[step - 1];
  const apply = (edit: Edit): void =>
    setDraft(withChanges(draft, edit(draft, runtime.engine.context())));

  function next(): void {
    const nextContext = CONTEXTS[step];
    if (!nextContext) {
      chooseZone(runtime, finishOnboarding(draft.settings.timeZone, weeklyWindows(draft)));
      return;
    }
    if (step === furthestStep) {
      apply(addUsualWindows(nextContext));
      setFurthestStep(step + 1);
    }
    setStep(step + 1);
  }

  useEffect(() => {
    if (step === 0 || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setStep(step - 1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  return (
    <StepFrame step={step} stepCount={STEP_COUNT} onBack={() => setStep(step - 1)} onNext={next}>
      {context ? (
        <HoursStep context={context} windows={weeklyWindows(draft)} apply={apply} />
      ) : (
        <WelcomeStep
          zone={draft.settings.timeZone}
          onChangeZone={(timeZone) => apply(changeSettings({ timeZone }))}
        />
      )}
    </StepFrame>
  );
}
