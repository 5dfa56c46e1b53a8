import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import type { Question } from "@/lib/overlays";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { Button } from "./Button";
import { Layer } from "./Layer";
import { ScrollBody } from "./ScrollBody";

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  answer,
}: Question & { answer: (confirmed: boolean) => void }): ReactNode {
  const cancel = (): void => answer(false);
  const dialog = (
    <Backdrop placement="centre" centredWidth={400} onDismiss={cancel}>
      <ScrollBody className="grow-0" contentContainerClassName="gap-2 p-[20px]">
        <AppText heading={2} variant="subheading">
          {title}
        </AppText>
        {message ? (
          <AppText variant="row" tone="quiet">
            {message}
          </AppText>
        ) : null}
        <View className="mt-3 flex-row flex-wrap gap-2">
          <Button variant="secondary" label={cancelLabel} onPress={cancel} className="grow" />
          <Button
            variant={destructive ? "destructive" : "primary"}
            label={confirmLabel}
            onPress={() => answer(true)}
            className="grow"
          />
        </View>
      </ScrollBody>
    </Backdrop>
  );

  // An answer often closes the sheet that asked, and iOS can't dismiss two windows at once.
  if (Platform.OS === "ios") {
    return (
      <View aria-modal className="absolute inset-0">
        {dialog}
      </View>
    );
  }
  return (
    <Layer label={title} onClose={cancel}>
      {dialog}
    </Layer>
  );
}
