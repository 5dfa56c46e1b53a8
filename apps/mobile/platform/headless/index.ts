import type { Runtime } from "@/state/runtime";

/** Nothing runs in a browser once its tabs are closed. */
export const defineHeadlessTasks: (runtime: Runtime) => void = () => undefined;
