import { notifications } from "@test/doubles/phone";
import { at, aTask, recordsOf, windowsOn } from "@test/support/builders";
import { openPhoneApp } from "@test/support/phone-app";

const records = recordsOf({
  windows: windowsOn([1, 2], "14:00", "17:00", "work"),
  tasks: [aTask({ title: "Report", durationMin: 240, splittable: true })],
});

test.each([
  { button: "Done", state: "done", pending: [] },
  { button: "Not now", state: "released", pending: ["2027-01-11 14:50", "2027-01-12 13:50"] },
])(
  "$button works on one part with the app killed, and doesn't open it",
  async ({ button, state, pending }) => {
    const app = await openPhoneApp({ records });
    notifications.deliverDue(at("2027-01-11 13:50"));
    await app.restartAt("2027-01-11 13:55");

    expect(await notifications.press("Report", button)).toEqual({ opensApp: false });

    expect(notifications.state.onShow.size).toBe(0);
    expect(notifications.pending().map(({ trigger }) => trigger.timestamp)).toEqual(
      pending.map((wall) => at(wall)),
    );
    const reopened = await app.restartAt("2027-01-11 13:56");
    await reopened.settled();
    const { planBlock, task } = reopened.state().records;
    expect([...planBlock.values()]).toMatchObject([{ state }]);
    expect([...task.values()]).toMatchObject([{ status: "open" }]);
  },
);
