import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./Button";

/** The footer of a sheet that edits one thing. Something new has nothing to remove. */
export function SaveOrRemove({
  onSave,
  onRemove,
}: {
  onSave: () => void;
  onRemove?: () => void;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {onRemove && (
        <Button large variant="danger" icon="trash-outline" label="Remove" onPress={onRemove} />
      )}
      <Button large label="Save" onPress={onSave} className="grow" />
    </View>
  );
}
