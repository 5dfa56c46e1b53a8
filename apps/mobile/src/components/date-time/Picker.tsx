import { toInstant } from "@hourfern/core/time";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform, View } from "react-native";

import { useColors } from "@/lib/use-colors";
import { useFormat } from "@/lib/use-format";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { fieldBox } from "../Field";
import { Icon } from "../Icon";
import { Sheet } from "../Sheet";
import { Tappable } from "../Tappable";
import type { PickerProps } from "./picker-props";

/** The phone's own picker: a dialog on Android, and a calendar or wheel in a sheet on iOS. */
export function Picker({ mode, label, value, onChange, min, isInvalid }: PickerProps): ReactNode {
  const format = useFormat();
  const colors = useColors();
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === "date";
  const shown =
    value === null ? `Choose a ${mode}` : (isDate ? format.date : format.wallTime)(value);

  const open = (): void => {
    Keyboard.dismiss();
    setDraft(
      new Date(
        isDate
          ? `${value ?? min ?? format.today}T12:00:00Z`
          : `${format.today}T${value ?? "12:00"}:00Z`,
      ),
    );
  };
  const close = (): void => setDraft(null);
  const accept = (picked: Date): void => {
    const wall = toInstant(picked.getTime());
    close();
    onChange(isDate ? wall.slice(0, 10) : wall.slice(11, 16));
  };

  // Wall values are picked in UTC, where neither the phone's zone nor a clock change shifts them.
  const common = {
    mode,
    timeZoneName: "UTC",
    minimumDate: min ? new Date(min) : undefined,
    testID: "system-picker",
  };
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        className={`flex-row items-center justify-between gap-2 ${fieldBox(isInvalid)}`}
      >
        <AppText tone={value === null ? "quiet" : "ink"} className="shrink">
          {shown}
        </AppText>
        <Icon name={isDate ? "calendar-outline" : "time-outline"} size={20} />
      </Tappable>
      {draft && Platform.OS === "android" && (
        <DateTimePicker
          {...common}
          value={draft}
          is24Hour={!format.hour12}
          onValueChange={(_, picked) => accept(picked)}
          onDismiss={close}
        />
      )}
      {draft && Platform.OS === "ios" && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button large label="Done" onPress={() => accept(draft)} />}
        >
          <View className="items-center">
            <DateTimePicker
              {...common}
              value={draft}
              display={isDate ? "inline" : "spinner"}
              accentColor={colors.accent}
              onValueChange={(_, picked) => setDraft(picked)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
