import type { CaptureContext } from "@hourfern/core/capture";
import { InputError } from "@hourfern/core/records";
import { addTasks } from "@hourfern/core/tasks";
import { useEffect, useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { ModalScreen } from "@/components/ModalScreen";
import { TextField } from "@/components/TextField";
import { captureContext } from "@/lib/capture-context";
import { countOf } from "@/lib/labels";
import { loadParsers } from "@/lib/load-parsers";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/overlays";
import { useDiscardGuard } from "@/lib/use-discard-guard";
import { useRuntime } from "@/state/runtime-context";

import { handedOverList, handOverList } from "./hand-over";
import { LineList } from "./LineList";
import type { ChosenLine } from "./LineRow";

const EXAMPLE =
  "Draft invoice 45 min by Fri !high\nBook the dentist 10m #private\nWater the plants every Sunday";

async function readLines(text: string, context: CaptureContext): Promise<ChosenLine[]> {
  const items = (await loadParsers()).readList(text, context);
  if (items.length === 0) throw new InputError("The list is empty. Enter at least one task.");
  return items.map((item) => ({ ...item, chosen: item.doubt === null && item.error === null }));
}

export function BrainDumpScreen(): ReactNode {
  const { engine } = useRuntime();
  const [text, setText] = useState(handedOverList);
  const [error, setError] = useState<string>();
  const [lines, setLines] = useState<ChosenLine[] | null>(null);
  const leave = useDiscardGuard(text.trim() !== "");
  useEffect(() => handOverList(""), []);

  function lookOver(): void {
    readLines(text, captureContext(engine)).then(setLines, (fault: unknown) =>
      setError(
        fault instanceof InputError ? fault.message : "The list could not be read. Try again.",
      ),
    );
  }

  const drafts = lines?.filter(({ chosen }) => chosen).map(({ draft }) => draft) ?? [];

  function add(): void {
    const { undo } = engine.edit(addTasks(drafts));
    leave(() => goBack("/"));
    showToast({
      message: `Added ${countOf(drafts.length, "task")}`,
      action: { label: "Undo", onPress: undo },
    });
  }

  return (
    <ModalScreen
      title="Add many"
      onClose={() => goBack("/")}
      scroll={lines === null}
      action={
        lines ? (
          <Button
            pill
            label={`Add ${drafts.length}`}
            disabled={drafts.length === 0}
            onPress={add}
          />
        ) : (
          <Button pill label="Look over" onPress={lookOver} />
        )
      }
      footer={
        lines && (
          <Button variant="secondary" label="Back to the text" onPress={() => setLines(null)} />
        )
      }
    >
      {lines ? (
        <LineList lines={lines} onChange={setLines} />
      ) : (
        <TextField
          label="One task on each line"
          hint="Type or paste a list. Bullets, numbers and check boxes are fine."
          error={error}
          placeholder={EXAMPLE}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
          }}
          style={{ height: 260 }}
          multiline
          autoFocus
        />
      )}
    </ModalScreen>
  );
}
