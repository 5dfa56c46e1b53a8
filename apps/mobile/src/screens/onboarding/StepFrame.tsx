import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { ScrollBody } from "@/components/ScrollBody";
import { useAnnouncement } from "@/lib/use-announcement";
import { usePageTitle } from "@/lib/use-page-title";

import { ReturningUser } from "./ReturningUser";

interface Props {
  /** Counted from 0. */
  step: number;
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
  children: ReactNode;
}

export function StepFrame({ step, stepCount, onBack, onNext, children }: Props): ReactNode {
  const progress = `Step ${step + 1} of ${stepCount}`;
  usePageTitle("Welcome");
  useAnnouncement(progress);
  return (
    <SafeAreaView role="main" className="flex-1 items-center justify-center bg-page">
      <View className="max-h-[860px] w-full max-w-[480px] flex-1">
        <View className="flex-row items-center gap-3 px-[16px] pb-2 pt-5">
          <AppText aria-live="polite" variant="label" weight="semibold" tone="accent">
            {progress}
          </AppText>
          <ProgressBar label="Setup" value={(step + 1) / stepCount} className="flex-1" />
        </View>
        <ScrollBody key={step} contentContainerClassName="grow gap-3 px-[16px] py-2">
          {children}
        </ScrollBody>
        <View className="flex-row flex-wrap gap-2 px-[16px] pb-4 pt-2">
          {step > 0 && (
            <Button
              large
              variant="secondary"
              label="Back"
              onPress={onBack}
              className="min-w-[96px]"
            />
          )}
          <Button
            large
            label={step + 1 < stepCount ? "Continue" : "Start planning"}
            onPress={onNext}
            className="grow"
          />
          {step === 0 && <ReturningUser />}
        </View>
      </View>
    </SafeAreaView>
  );
}
