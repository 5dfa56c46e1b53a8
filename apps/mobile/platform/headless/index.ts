// All that a browser runs without a screen is the service worker.
export { keepOfflineCopy as defineHeadlessTasks } from "../offline-copy";
