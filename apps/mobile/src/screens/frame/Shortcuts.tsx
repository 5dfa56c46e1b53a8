import { useState, type ReactNode } from "react";

import { useShortcut } from "@/lib/use-shortcut";

import { HELP_KEY, SHORTCUTS } from "./shortcut-list";
import { ShortcutSheet } from "./ShortcutSheet";

function Binding({ press, run }: { press: string; run: () => void }): null {
  useShortcut(press, run);
  return null;
}

export function Shortcuts(): ReactNode {
  const [isHelpOpen, setHelpOpen] = useState(false);
  useShortcut(HELP_KEY, () => setHelpOpen(true));
  return (
    <>
      {SHORTCUTS.map(({ key, run }) => (
        <Binding key={key} press={key} run={run} />
      ))}
      {isHelpOpen && <ShortcutSheet onClose={() => setHelpOpen(false)} />}
    </>
  );
}
