import { Workbox } from "workbox-window";

import { showToast } from "@/lib/overlays";
import type { Runtime } from "@/state/runtime";

/** Without this a browser may evict the stored tasks when its disk runs low. Some ask the user. */
function askToKeepData({ engine }: Runtime): void {
  const stop = engine.store.subscribe(({ records }) => {
    if (records.task.size === 0) return;
    stop();
    void navigator.storage.persist();
  });
}

/**
 * Lets the web app open offline. A new version waits until the user takes it or closes every tab,
 * so that a tab never mixes the files of two versions or reloads with a change unsaved.
 */
export function keepOfflineCopy(runtime: Runtime): void {
  // Browsers allow service workers on HTTPS and localhost alone.
  if (!("serviceWorker" in navigator)) return;
  askToKeepData(runtime);

  const worker = new Workbox("/sw.js");
  let hasUpdate = false;
  worker.addEventListener("waiting", () => {
    hasUpdate = true;
    showToast({
      message: "A new version of Hourfern is ready.",
      action: { label: "Update", onPress: () => worker.messageSkipWaiting() },
    });
  });
  worker.addEventListener("controlling", () => {
    if (hasUpdate) void runtime.engine.saved().then(() => location.reload());
  });
  // Offline there is no update to be had, and the next resume asks again.
  worker.register().catch(() => undefined);
  runtime.services.lifecycle.onResume(() => void worker.update().catch(() => undefined));
}
