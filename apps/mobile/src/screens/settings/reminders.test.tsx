import { widgetContentAt } from "@hourfern/core/widgets";
import { createManualClock } from "@test/doubles/clock";
import { notifications } from "@test/doubles/phone";
import { at, aTask, BERLIN, instant, MONDAY_10, recordsOf } from "@test/support/builders";
import { openDevice, type Device } from "@test/support/device";
import { renderApp } from "@test/support/render-app";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import type { Services } from "@/services";

import { createReminderService } from "../../../platform/reminders";

const invoice = aTask({ notBefore: instant("2027-01-11 14:00") });
const records = recordsOf({ tasks: [invoice] });

const press = (
  role: "button" | "radio" | "switch" | "checkbox",
  name: string | RegExp,
): Promise<void> => act(async () => fireEvent.press(screen.getByRole(role, { name })));

describe("with the recording services", () => {
  test("a 14:00 block reminds at 13:50, and follows the lead time and the switch", async () => {
    const { reminders } = (await renderApp({ records, path: "/settings" })).doubles;
    const expectPending = (times: string[]): Promise<void> =>
      waitFor(() =>
        expect(reminders.pending).toMatchObject(
          times.map((time) => ({ title: "Draft invoice", at: at(`2027-01-11 ${time}`) })),
        ),
      );
    await expectPending(["13:50"]);
    await press("radio", "30 min");
    await expectPending(["13:30"]);
    await press("switch", /Notifications/);
    await expectPending([]);
    expect(reminders.calls.at(-1)).toEqual({ name: "cancelAll" });
  });

  test("Settings shows the hint for as long as notifications are denied", async () => {
    const { reminders, lifecycle } = (await renderApp({ records, path: "/settings" })).doubles;
    reminders.permission = "denied";
    await act(async () => lifecycle.resume());
    await screen.findByText("Notifications are blocked");
    await press("button", "Open system settings");
    expect(reminders.calls).toContainEqual({ name: "openSystemSettings" });

    reminders.permission = "granted";
    await act(async () => lifecycle.resume());
    await waitFor(() => expect(screen.queryByText("Notifications are blocked")).toBeNull());
    expect(reminders.pending).toHaveLength(1);
  });

  test("the widget has today's three tasks, and a tick on Today updates it", async () => {
    const tasks = ["Report", "Printer", "Dentist"].map((title, index) =>
      aTask({ title, importance: 5 - index }),
    );
    const { widgets } = (await renderApp({ records: recordsOf({ tasks }) })).doubles;
    const titles = (): string[] =>
      widgetContentAt(widgets.snapshot, at(MONDAY_10)).tasks.map(({ title }) => title);
    await waitFor(() => expect(titles()).toEqual(["Report", "Printer", "Dentist"]));
    await press("checkbox", /Printer/);
    await waitFor(() => expect(titles()).toEqual(["Report", "Dentist"]));
  });
});

describe("a reminder that starts the app", () => {
  function phoneServices(wall: string): Partial<Services> {
    const clock = createManualClock(at(wall), BERLIN);
    return { clock, reminders: createReminderService({ clock, hasHeadlessTasks: false }) };
  }

  async function startBy(button: string | undefined, wall = "2027-01-11 13:55"): Promise<Device> {
    const earlier = await openDevice({ records, services: phoneServices(MONDAY_10) });
    await earlier.reminders.refresh();
    notifications.forgetListeners();
    notifications.deliverDue(at(wall));
    await notifications.press("Draft invoice", button);
    return renderApp({ services: { ...phoneServices(wall), storage: earlier.services.storage } });
  }

  test("opens its task, and only this once", async () => {
    await startBy(undefined);
    await waitFor(() => expect(screen).toHavePathname(`/task/${invoice.id}`));
    expect(notifications.state.lastResponse).toBeNull();
  });

  test("finishes the task with Done, and offers Undo", async () => {
    const { state } = await startBy("Done");
    await screen.findByText("“Draft invoice” done");
    expect(state().records.task.get(invoice.id)?.status).toBe("done");
    await press("button", "Undo");
    expect(state().records.task.get(invoice.id)?.status).toBe("open");
  });

  test("moves the task and its reminder on with Not now", async () => {
    await startBy("Not now");
    await screen.findByText(/“Draft invoice” moved to today/);
    await waitFor(() =>
      expect(notifications.pending()).toMatchObject([
        { trigger: { timestamp: at("2027-01-11 14:50") } },
      ]),
    );
  });

  test("still finishes the task when Done is pressed the next morning", async () => {
    const { state } = await startBy("Done", "2027-01-12 07:00");
    await screen.findByText("“Draft invoice” ticked off");
    expect(state().records.task.get(invoice.id)).toMatchObject({
      status: "done",
      rescheduleCount: 0,
    });
  });
});
