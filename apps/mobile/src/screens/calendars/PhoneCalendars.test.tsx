import { recordsOf } from "@test/support/builders";
import { openDevice, type Device } from "@test/support/device";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { RuntimeContext } from "@/state/runtime-context";

import { PhoneCalendars } from "./PhoneCalendars";

async function askForAccess(access: "unasked" | "refused"): Promise<Device> {
  const phone = await openDevice({ records: recordsOf() });
  phone.doubles.phoneCalendars.access = access;
  phone.doubles.phoneCalendars.calendars = [
    { id: "7", name: "Team", account: "Office", events: [] },
  ];
  await phone.calendars.refresh();
  render(
    <RuntimeContext value={phone}>
      <PhoneCalendars />
    </RuntimeContext>,
  );
  await userEvent.press(screen.getByRole("button", { name: /Allow access to calendars/ }));
  return phone;
}

describe("choosing the phone's calendars", () => {
  it("offers each calendar after access is given, with titles kept on the phone", async () => {
    const phone = await askForAccess("unasked");
    await userEvent.press(await screen.findByRole("switch", { name: /Team/, checked: false }));
    expect(screen.getByRole("switch", { name: /Team/ })).toBeChecked();
    expect([...phone.state().records.calendar.values()]).toMatchObject([{ name: "Team" }]);

    await userEvent.press(screen.getByRole("switch", { name: /Share titles/, checked: false }));
    expect(phone.state().local.sharesCalendarTitles).toBe(true);
  });

  it("leads to the system's settings after a refusal, and notices a change of mind", async () => {
    const phone = await askForAccess("refused");
    await userEvent.press(await screen.findByRole("button", { name: /Open system settings/ }));
    expect(Linking.openSettings).toHaveBeenCalled();

    phone.doubles.phoneCalendars.access = "granted";
    act(() => phone.doubles.lifecycle.resume());
    expect(await screen.findByRole("switch", { name: /Team/ })).toBeOnTheScreen();
  });
});
