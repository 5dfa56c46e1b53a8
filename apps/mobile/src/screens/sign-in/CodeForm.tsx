import { CODE_LENGTH, CODE_LIFETIME_MIN, codeSignInSchema } from "@hourfern/core/contracts";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { FormTextField } from "@/components/FormTextField";
import { useAccountCall } from "@/lib/use-account-call";
import type { Admission, SentCode } from "@/state/account/sign-in";
import { useRuntime } from "@/state/runtime-context";

import { ResendButton } from "./ResendButton";

const codeSchema = codeSignInSchema.pick({ code: true });

interface Props {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onAdmitted: (admission: Admission) => void;
  onBack: () => void;
}

export function CodeForm({ sent, onResent, onAdmitted, onBack }: Props): ReactNode {
  const { signIn } = useRuntime().account;
  const { busy, failure, run } = useAccountCall();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: "" },
  });

  const submit = (): void =>
    void handleSubmit((proof) => run(() => signIn.prove(sent, proof).then(onAdmitted)))();

  function resend(): void {
    reset();
    run(() => signIn.requestCode(sent).then(onResent));
  }

  return (
    <View className="gap-4">
      <AppText variant="row" className="text-center">
        We sent a {CODE_LENGTH}-digit code to{" "}
        <AppText variant="row" weight="semibold">
          {sent.email}
        </AppText>
      </AppText>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        hint={`It works for ${CODE_LIFETIME_MIN} minutes. No mail? Look in your spam folder.`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FieldError message={failure?.message} />
      <Button large label="Sign in" busy={busy} onPress={submit} />
      <View>
        <ResendButton key={sent.resendAt} resendAt={sent.resendAt} onPress={resend} />
        <Button variant="plain" label="Use another email" onPress={onBack} />
      </View>
    </View>
  );
}
