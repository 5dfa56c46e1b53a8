import { BERLIN, momentAt, MONDAY_10, recordsOf, windowsOn } from "@test/support/builders";

import { emptyRecords, withChanges } from "../records";
import { addUsualWindows, finishOnboarding } from "./onboarding";
import { weeklyWindows } from "./week";

const context = momentAt(MONDAY_10);

test("usual working hours are Monday to Friday from 09:00 to 17:00", () => {
  expect(addUsualWindows("work")(emptyRecords(BERLIN), context)).toMatchObject(
    [1, 2, 3, 4, 5].map((weekday) => ({
      record: { weekday, start: "09:00", end: "17:00", context: "work" },
    })),
  );
});

test("usual private hours make way for late work", () => {
  const windows = [
    ...windowsOn([1], "11:00", "19:00", "work"),
    ...windowsOn([2], "14:00", "22:00", "work"),
  ];
  expect(
    addUsualWindows("private")(recordsOf({ windows }), context).map(({ record }) => record),
  ).toMatchObject([
    { weekday: 1, start: "19:00", end: "21:00" },
    ...[3, 4, 5, 6, 7].map((weekday) => ({ weekday, start: "18:00", end: "21:00" })),
  ]);
});

test("finishing stores the zone and exactly the chosen windows", () => {
  const chosen = windowsOn([1], "10:00", "12:00", "work");
  const before = recordsOf({ settings: { onboarded: false } });
  const after = withChanges(before, finishOnboarding("Asia/Tokyo", chosen)(before, context));
  expect(after.settings).toMatchObject({ timeZone: "Asia/Tokyo", onboarded: true });
  expect(weeklyWindows(after)).toEqual(chosen);
});

test("finishing changes nothing on a device that was set up meanwhile", () => {
  expect(finishOnboarding("Asia/Tokyo", [])(recordsOf(), context)).toEqual([]);
});
