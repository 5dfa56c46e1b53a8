import { tasksAmong } from "@hourfern/core/task-list";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Row";
import { useEngineState } from "@/state/runtime-context";

import { WaitsForSheet, type WaitsForProps } from "./WaitsForSheet";

export function WaitsForRow({ error, ...picked }: WaitsForProps & { error?: string }): ReactNode {
  const records = useEngineState((state) => state.records);
  const [isOpen, setOpen] = useState(false);
  const awaited = tasksAmong(records, picked.value);
  return (
    <>
      <Row
        icon="git-commit-outline"
        label="Waits for"
        value={awaited.length > 1 ? `${awaited.length} tasks` : (awaited[0]?.title ?? "Nothing")}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <FieldError message={error} />
      {isOpen && <WaitsForSheet {...picked} onClose={() => setOpen(false)} />}
    </>
  );
}
