import { useEffect, useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { useRuntime } from "@/state/runtime-context";

const SECOND_MS = 1000;

export function ResendButton({
  resendAt,
  onPress,
}: {
  resendAt: number;
  onPress: () => void;
}): ReactNode {
  const { clock } = useRuntime().services;
  const [now, setNow] = useState(() => clock.now());
  const secondsLeft = Math.ceil((resendAt - now) / SECOND_MS);

  // Read from the clock and not counted down, since timers stop while the user is in their mail app.
  useEffect(
    () => (now < resendAt ? clock.after(SECOND_MS, () => setNow(clock.now())) : undefined),
    [clock, now, resendAt],
  );

  return (
    <Button
      variant="plain"
      label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : "Send a new code"}
      disabled={secondsLeft > 0}
      onPress={onPress}
    />
  );
}
