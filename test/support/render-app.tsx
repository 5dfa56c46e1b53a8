import path from "node:path";

import { act, renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren, ReactElement } from "react";

import { RuntimeContext } from "@/state/runtime-context";

import { openDevice, type Device, type DeviceOptions } from "./device";

const ROUTES = path.join(__dirname, "../../apps/mobile/src/app");

// The router's test library swaps in Reanimated's own mock, which lacks this.
Object.assign(jest.requireMock("react-native-reanimated"), {
  LayoutAnimationConfig: ({ children }: PropsWithChildren) => children,
});

/** Renders the whole app at a route, as a phone would, on test doubles. */
export async function renderApp(options: DeviceOptions & { path?: string } = {}): Promise<Device> {
  const device = await openDevice(options);
  function Provider({ children }: PropsWithChildren): ReactElement {
    return <RuntimeContext value={device}>{children}</RuntimeContext>;
  }
  renderRouter(ROUTES, { initialUrl: options.path ?? "/", wrapper: Provider });
  await act(() => Promise.resolve());
  return device;
}
