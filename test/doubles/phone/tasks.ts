import { installNativeModule } from "./native-module";

const registered: { refresh?: string; notification?: string } = {};
let finish: ((result: unknown) => void) | undefined;

const taskManager = installNativeModule("ExpoTaskManager", {
  EVENT_NAME: "TaskManager.executeTask",
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: async (_name: string, { result }: { result: unknown }) =>
    finish?.(result),
});
installNativeModule("ExpoBackgroundTask", {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name: string) => (registered.refresh = name),
});
installNativeModule("ExpoBackgroundNotificationTasksModule", {
  registerTaskAsync: async (name: string) => (registered.notification = name),
});

/** Resolves with the task's result, at the moment when the system may end the process. */
function run(taskName: string | undefined, data: object): Promise<unknown> {
  if (!taskName) return Promise.resolve("not registered");
  return new Promise((resolve) => {
    finish = resolve;
    taskManager.emit("TaskManager.executeTask", {
      data,
      executionInfo: { eventId: "1", taskName },
    });
  });
}

/** The system's side of the app's headless tasks. */
export const tasks = {
  runRefresh: () => run(registered.refresh, {}),
  runForNotification: (response: object) => run(registered.notification, response),
};
