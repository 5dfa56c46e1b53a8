import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { useAccountCall } from "@/lib/use-account-call";
import type { Admission } from "@/state/account/sign-in";
import { useRuntime } from "@/state/runtime-context";

import { SwitchQuestion } from "./SwitchQuestion";

interface Props {
  admission: Admission;
  onCancel: () => void;
}

/** Brings the account's data in. If that fails it can be tried again without a new code. */
export function JoinStep({ admission, onCancel }: Props): ReactNode {
  const { signIn } = useRuntime().account;
  const [isAgreed, setAgreed] = useState(() => !signIn.wouldClear(admission));
  const { failure, run } = useAccountCall();
  const join = (): void => run(() => signIn.join(admission));
  const onAgreed = useEffectEvent(join);

  useEffect(() => {
    if (isAgreed) onAgreed();
  }, [isAgreed]);

  return (
    <View className="gap-3">
      {isAgreed ? (
        <>
          <FieldError message={failure?.message} />
          <Button
            large
            label={failure ? "Try again" : "Bringing in your plan"}
            busy={!failure}
            onPress={join}
          />
        </>
      ) : (
        <SwitchQuestion email={admission.email} onAgree={() => setAgreed(true)} />
      )}
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </View>
  );
}
