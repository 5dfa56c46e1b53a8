import { CALLS } from "@hourfern/core/contracts";
import { z } from "zod";

import { route, type App } from "../http/route";
import type { Services } from "../services";
import { readFeed, startFeed, stopFeed } from "./feed";

/** Calendar apps can't sign in, so the address itself is the secret. */
const READ_FEED = {
  method: "GET",
  path: "/feeds/:token/plan.ics",
  params: z.object({ token: z.string() }),
  mediaType: "text/calendar",
} as const;

export function feedRoutes(app: App, services: Services): void {
  app.route({
    ...route(READ_FEED, "Read the plan as a calendar"),
    handler: async ({ params }, reply) => {
      const calendar = await readFeed(services, params.token);
      return reply.type(`${READ_FEED.mediaType}; charset=utf-8`).send(calendar);
    },
  });
}

export function feedSwitchRoutes(app: App, services: Services): void {
  app.route({
    ...route(CALLS.startFeed, "Turn the calendar feed on, at a new address"),
    handler: async ({ session }) => ({
      path: READ_FEED.path.replace(":token", await startFeed(services, session.userId)),
    }),
  });
  app.route({
    ...route(CALLS.stopFeed, "Turn the calendar feed off"),
    handler: async ({ session }, reply) => {
      await stopFeed(services, session.userId);
      return reply.code(204).send();
    },
  });
}
