import { createUnreachableBackend } from "@test/doubles/backend";
import { aTask, instant, MONDAY_10, recordsOf } from "@test/support/builders";
import { renderApp } from "@test/support/render-app";
import { act, fireEvent, screen } from "expo-router/testing-library";

import type { BackendService } from "@/services/backend";

const serverTime = instant(MONDAY_10);

/** Answers the calls that it has an answer for, and lets the others time out. */
function backendWith(answers: Record<string, object>): BackendService {
  return {
    ...createUnreachableBackend(),
    async send({ method, url }) {
      const answer = answers[`${method} ${new URL(url).pathname}`];
      return answer ? { status: 200, text: JSON.stringify(answer) } : "timeout";
    },
  };
}

async function press(name: string | RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

async function type(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

it("signs in by code through a failed first sync, and returns to Settings", async () => {
  const answers: Record<string, object> = {
    "POST /auth/code/request": { resendAfterSec: 60 },
    "POST /auth/code/verify": { token: "secret", userId: "mara" },
  };
  const records = recordsOf({ tasks: [aTask()] });
  const { doubles, state } = await renderApp({
    records,
    path: "/settings",
    services: { backend: backendWith(answers) },
  });
  await press(/^Sign in/);
  await type("Email", " Mara@Example.com");
  await press("Send code");

  expect(screen.getByRole("button", { name: "Send a new code in 60 s" })).toBeDisabled();
  act(() => doubles.clock.advance(60_000));
  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();

  await type("Code", "123456");
  await press("Sign in");
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(state().local.sync.signedIn).toBe(false);

  answers["GET /sync"] = { changes: [], pulledAt: serverTime, hasMore: false, serverTime };
  answers["POST /sync"] = { refused: [], winners: [], serverTime };
  await press("Try again");
  await screen.findAllByText("Synced just now");
  expect(screen).toHavePathname("/settings");
  expect(screen.getByText("mara@example.com")).toBeOnTheScreen();
  expect(doubles.credentials.secret).toContain("secret");
  expect([...doubles.storage.values.values()].join()).not.toContain("secret");
});

it("asks for the server's address in a build that has none", async () => {
  const backend = { ...createUnreachableBackend(), defaultAddress: null };
  await renderApp({ path: "/sign-in", services: { backend } });
  await type("Email", "mara@example.com");
  await press("Send code");
  expect(screen.getByText("Server address is required")).toBeOnTheScreen();

  await type("Server address", "plan.example.com");
  await press("Send code");
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
});
