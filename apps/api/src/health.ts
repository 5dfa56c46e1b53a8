import { z } from "zod";

import { route, type App } from "./http/route";
import type { Services } from "./services";

const HEALTH = {
  method: "GET",
  path: "/health",
  answer: z.object({ status: z.literal("ok") }),
} as const;

export function healthRoutes(app: App, { store }: Services): void {
  app.route({
    ...route(HEALTH, "Check that the server reaches its database"),
    handler: async () => {
      await store.ping();
      return { status: "ok" as const };
    },
  });
}
