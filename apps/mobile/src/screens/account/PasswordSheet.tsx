import {
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  type AccountInfo,
  type NewPassword,
} from "@hourfern/core/contracts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { ToggleRow } from "@/components/ToggleRow";
import { useAccountCall } from "@/lib/use-account-call";
import { AccountError } from "@/state/account/account-error";
import { useRuntime } from "@/state/runtime-context";

interface Props {
  title: string;
  profile: AccountInfo;
  onSaved: () => void;
  onClose: () => void;
}

export function PasswordSheet({ title, profile, onSaved, onClose }: Props): ReactNode {
  const { account } = useRuntime();
  const [asksCurrent, setAsksCurrent] = useState(profile.needsCurrentPassword);
  const [isShown, setShown] = useState(false);
  const { busy, failure, run } = useAccountCall();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: "", currentPassword: "" },
  });

  function onRefused(error: unknown): void {
    if (!(error instanceof AccountError) || error.code !== "wrong_current_password") throw error;
    // The time in which a sign-in by code stands in for the old password may just have run out.
    setAsksCurrent(true);
    setError("currentPassword", { message: error.message });
  }

  const save = (passwords: NewPassword): void =>
    run(() => account.profile.setPassword(passwords).then(onSaved, onRefused));
  const submit = (): void => void handleSubmit(save)();
  const secret = {
    control,
    secureTextEntry: !isShown,
    autoCapitalize: "none",
    autoCorrect: false,
  } as const;
  const effect = profile.hasPassword ? " Your other devices will be signed out." : "";

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button large label="Save password" busy={busy} onPress={submit} />}
    >
      {asksCurrent && (
        <FormTextField
          {...secret}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out, sign in with a code, and come back here."
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("password")}
        />
      )}
      <FormTextField
        {...secret}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.${effect}`}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ToggleRow icon="eye-outline" label="Show what I type" value={isShown} onChange={setShown} />
      <FieldError message={failure?.message} />
    </Sheet>
  );
}
