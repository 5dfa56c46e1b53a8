import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Logo } from "@/components/Logo";
import { ModalScreen } from "@/components/ModalScreen";
import { goBack } from "@/lib/navigation";
import type { Admission, SentCode } from "@/state/account/sign-in";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { CodeForm } from "./CodeForm";
import { IdentityForm } from "./IdentityForm";
import { JoinStep } from "./JoinStep";

export function SignInScreen(): ReactNode {
  const { signIn } = useRuntime().account;
  const signedIn = useEngineState((state) => state.local.sync.signedIn);
  const onboarded = useEngineState((state) => state.records.settings.onboarded);
  // Someone who signs in on a first launch wants their plan, and has never seen Settings.
  const [home] = useState<"/settings" | "/">(onboarded ? "/settings" : "/");
  const [sent, setSent] = useState<SentCode | null>(null);
  const [admission, setAdmission] = useState<Admission | null>(null);
  const exit = onboarded ? home : "/onboarding";

  useEffect(() => {
    if (signedIn) router.dismissTo(exit);
  }, [signedIn, exit]);

  function startOver(): void {
    if (admission) signIn.decline(admission);
    setAdmission(null);
    setSent(null);
  }

  function close(): void {
    if (admission) signIn.decline(admission);
    goBack(exit);
  }

  return (
    <ModalScreen title="Sign in" onClose={close}>
      <View className="w-full max-w-[400px] gap-5 self-center pb-2">
        <View className="items-center gap-1 pt-2">
          <Logo size={64} />
          <AppText variant="heading">Hourfern</AppText>
          <AppText variant="row" tone="quiet" className="text-center">
            One plan on all your devices
          </AppText>
        </View>
        {/* Hidden and not removed, so that going back finds what was typed. */}
        <View className={sent || admission ? "hidden" : "flex"}>
          <IdentityForm onCodeSent={setSent} onAdmitted={setAdmission} />
        </View>
        {sent && !admission && (
          <CodeForm sent={sent} onResent={setSent} onAdmitted={setAdmission} onBack={startOver} />
        )}
        {admission && <JoinStep admission={admission} onCancel={startOver} />}
      </View>
    </ModalScreen>
  );
}
