import { execFileSync } from "node:child_process";
import path from "node:path";

import { Platform } from "react-native";
import {
  act,
  colorScheme,
  render,
  screen,
  setupAllComponents,
} from "react-native-css-interop/test";

import { Card } from "./components/Card";

/** The stylesheet that Metro gives this platform. */
const css = execFileSync("npx", ["tailwindcss", "--input", "global.css"], {
  cwd: path.join(__dirname, ".."),
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: "utf8",
  stdio: "pipe",
});

test.each([
  ["light", "rgba(255, 255, 255, 1)"],
  ["dark", "rgba(34, 41, 37, 1)"],
] as const)("class names resolve to the %s palette", (scheme, expectedColor) => {
  setupAllComponents();
  render(<Card testID="card" />, { css });

  act(() => colorScheme.set(scheme));

  expect(screen.getByTestId("card")).toHaveStyle({ backgroundColor: expectedColor });
});
