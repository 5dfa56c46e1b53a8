import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Opens a date or time field, and answers as the phone's picker would: "2027-01-12" or "09:00". */
export function pickInField(label: string, value: string): void {
  const picked = new Date(value.includes(":") ? `2027-01-11T${value}:00Z` : value);
  fireEvent.press(screen.getByRole("button", { name: label }));
  fireEvent(screen.getByTestId("system-picker"), "valueChange", {}, picked);
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));
}
