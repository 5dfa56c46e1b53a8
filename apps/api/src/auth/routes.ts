import { CALLS, RESEND_WAIT_SEC } from "@hourfern/core/contracts";

import { route, type App } from "../http/route";
import type { Services } from "../services";
import { sendCode, signInWithCode } from "./codes";
import { signInWithPassword } from "./passwords";
import { endSession } from "./sessions";

export function signInRoutes(app: App, services: Services): void {
  app.route({
    ...route(CALLS.requestCode, "Mail a sign-in code"),
    handler: async ({ body, ip }) => {
      await sendCode(services, body.email, ip);
      return { resendAfterSec: RESEND_WAIT_SEC };
    },
  });
  app.route({
    ...route(CALLS.signInWithCode, "Sign in with a code, creating the account if it is new"),
    handler: ({ body, ip }) => signInWithCode(services, body, ip),
  });
  app.route({
    ...route(CALLS.signInWithPassword, "Sign in with a password"),
    handler: ({ body, ip }) => signInWithPassword(services, body, ip),
  });
}

export function signOutRoutes(app: App, services: Services): void {
  app.route({
    ...route(CALLS.signOut, "Revoke this token and remove its device's endpoint"),
    handler: async ({ session }, reply) => {
      await endSession(services, session);
      return reply.code(204).send();
    },
  });
}
