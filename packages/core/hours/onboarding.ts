import { changeSettings, type Change, type Context, type Edit, type TimeWindow } from "../records";
import { WEEKDAYS, weeklyWindows, without, type Stretch } from "./week";
import { removeWindows, saveWindows } from "./window-edits";

const USUAL_HOURS: Record<Context, Stretch & { weekdays: readonly number[] }> = {
  work: { weekdays: [1, 2, 3, 4, 5], start: "09:00", end: "17:00" },
  private: { weekdays: WEEKDAYS, start: "18:00", end: "21:00" },
};

/** Adds a context's default windows, as far as the windows already there leave room. */
export function addUsualWindows(context: Context): Edit {
  return (records, editContext) => {
    const { weekdays, ...usual } = USUAL_HOURS[context];
    return weekdays.flatMap((weekday) =>
      weeklyWindows(records)
        .filter((window) => window.weekday === weekday)
        .reduce((free, taken) => free.flatMap((part) => without(part, taken)), [usual])
        .flatMap((part) =>
          saveWindows({ ...part, context, weekdays: [weekday] })(records, editContext),
        ),
    );
  };
}

export function finishOnboarding(timeZone: string, windows: readonly TimeWindow[]): Edit {
  return (records, context) => {
    // Another tab, or a sign-in, has set the device up in the meantime.
    if (records.settings.onboarded) return [];
    return [
      ...removeWindows([...records.timeWindow.keys()])(records, context),
      ...windows.map((record): Change => ({ kind: "timeWindow", record })),
      ...changeSettings({ timeZone, onboarded: true })(records, context),
    ];
  };
}
