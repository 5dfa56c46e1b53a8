import { notifications } from "@test/doubles/phone";
import { at, aTask, instant, recordsOf } from "@test/support/builders";
import { openPhoneApp } from "@test/support/phone-app";

const report = aTask({ title: "Report", durationMin: 240, splittable: true, notBefore: instant("2027-01-11 14:00") });

test.each([
  ["Done", "done", "2027-01-12 08:50"],
  ["Not now", "released", "2027-01-11 14:50"],
])("%s works on one part with the app killed, and doesn't open it", async (button, state, next) => {
  const app = await openPhoneApp({ records: recordsOf({ tasks: [report] }) });
  notifications.deliverDue(at("2027-01-11 13:50"));
  await app.restartAt("2027-01-11 13:55");

  expect(await notifications.press("Report", button)).toEqual({ opensApp: false });

  expect(notifications.state.onShow.size).toBe(0);
  expect(notifications.pending()[0]?.trigger.timestamp).toBe(at(next));
  const reopened = await app.restartAt("2027-01-11 13:56");
  await reopened.settled();
  expect([...reopened.state().records.planBlock.values()]).toMatchObject([{ state }]);
});
