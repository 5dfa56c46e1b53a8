import type { Scope } from "@hourfern/core/task-editing";
import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  message: string;
  destructive?: boolean;
  onChoose: (scope: Scope) => void;
  onClose: () => void;
}

/** Asks how far a change to a repeating task reaches. */
export function ScopeSheet({ message, destructive, onChoose, ...sheet }: Props): ReactNode {
  const choose = (scope: Scope): void => {
    sheet.onClose();
    onChoose(scope);
  };
  return (
    <Sheet {...sheet}>
      <AppText variant="row" tone="quiet">
        {message}
      </AppText>
      <Button large variant="secondary" label="Only this one" onPress={() => choose("one")} />
      <Button
        large
        variant={destructive ? "destructive" : "primary"}
        label="This and all that follow"
        onPress={() => choose("following")}
      />
    </Sheet>
  );
}
