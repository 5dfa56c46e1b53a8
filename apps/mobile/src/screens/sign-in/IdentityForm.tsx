import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { FormTextField } from "@/components/FormTextField";
import { Segments } from "@/components/Segments";
import { useAccountCall } from "@/lib/use-account-call";
import type { Admission, SentCode } from "@/state/account/sign-in";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { identitySchema, type Method } from "./identity-schema";

const METHODS = [
  { value: "code", label: "Code" },
  { value: "password", label: "Password" },
] as const;

const NOTES: Record<Method, string> = {
  code: "New here? The code also creates your account. Tasks on this device come along.",
  password: "No password yet, or forgot it? Sign in with a code, then set one under Account.",
};

interface Props {
  onCodeSent: (sent: SentCode) => void;
  onAdmitted: (admission: Admission) => void;
}

export function IdentityForm({ onCodeSent, onAdmitted }: Props): ReactNode {
  const { account, services } = useRuntime();
  const { defaultAddress } = services.backend;
  const last = useEngineState((state) => state.local.sync);
  const [method, setMethod] = useState<Method>("code");
  const [showsServer, setShowsServer] = useState(last.server !== null || defaultAddress === null);
  const { busy, failure, run, forget } = useAccountCall();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(identitySchema(method, defaultAddress)),
    defaultValues: { email: last.email ?? "", password: "", server: last.server ?? "" },
  });

  const submit = (): void =>
    void handleSubmit(({ password, ...identity }) =>
      run(() =>
        method === "code"
          ? account.signIn.requestCode(identity).then(onCodeSent)
          : account.signIn.prove(identity, { password }).then(onAdmitted),
      ),
    )();

  const skipToCode = (): void =>
    void handleSubmit(({ email, server }) => onCodeSent({ email, server, resendAt: 0 }))();

  function choose(chosen: Method): void {
    forget();
    setMethod(chosen);
  }

  const verbatim = { control, autoCapitalize: "none", autoCorrect: false } as const;
  return (
    <View className="gap-4">
      <Segments label="Sign in with" options={METHODS} value={method} onChange={choose} />
      <FormTextField
        {...verbatim}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        enterKeyHint={method === "code" ? "send" : "next"}
        onSubmitEditing={method === "code" ? submit : () => setFocus("password")}
      />
      {method === "password" && (
        <FormTextField
          {...verbatim}
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      )}
      {showsServer && (
        <FormTextField
          {...verbatim}
          name="server"
          label="Server address"
          placeholder="plan.example.com"
          hint={
            defaultAddress === null
              ? "Where your Hourfern server runs."
              : "Leave it empty for the usual server."
          }
          inputMode="url"
          onSubmitEditing={submit}
        />
      )}
      <FieldError message={failure?.message} />
      <Button
        large
        label={method === "code" ? "Send code" : "Sign in"}
        busy={busy}
        onPress={submit}
      />
      {method === "code" && failure?.code === "throttled" && (
        <Button variant="secondary" label="I already have a code" onPress={skipToCode} />
      )}
      <AppText variant="label" tone="quiet" className="text-center">
        {NOTES[method]}
      </AppText>
      {!showsServer && (
        <Button variant="plain" label="Use your own server" onPress={() => setShowsServer(true)} />
      )}
    </View>
  );
}
