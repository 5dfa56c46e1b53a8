import type { Runtime } from "../runtime";

/** Does all that opening the app would. Once it settles, the system may end the process. */
export async function refreshInBackground(runtime: Runtime): Promise<void> {
  const { engine, account, calendars, reminders, widgets } = runtime;
  await engine.refresh();
  if (engine.store.getState().status !== "ready") throw new Error("The stored data can't be read");
  await widgets.takeTicks();
  await calendars.refresh();
  await account.syncNow();
  await Promise.all([reminders.refresh(), widgets.refresh()]);
  await engine.saved();
}
