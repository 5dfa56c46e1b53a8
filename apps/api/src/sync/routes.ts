import { CALLS, MAX_PUSH_BYTES } from "@hourfern/core/contracts";
import type { FastifyReply } from "fastify";

import { route, type App } from "../http/route";
import type { Services } from "../services";
import { createEventStreams } from "./event-streams";
import { pull } from "./pull";
import { push } from "./push";

function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type("application/json; charset=utf-8").send(json);
}

export function syncRoutes(app: App, services: Services): void {
  const streams = createEventStreams(services.store);
  app.addHook("preClose", (done) => {
    streams.close();
    done();
  });

  app.route({
    ...route(CALLS.push, "Push changed records"),
    bodyLimit: MAX_PUSH_BYTES,
    handler: ({ session, body }) => push(services, session, body.ops),
  });
  app.route({
    ...route(CALLS.pull, "Pull the records changed since an earlier pull, deletions included"),
    handler: async ({ session, query }, reply) =>
      sendJsonText(reply, await pull(services, session.userId, query.since)),
  });
  app.route({
    ...route(CALLS.watch, "Hear of changes as server-sent events"),
    exposeHeadRoute: false,
    handler: ({ session }, reply) => {
      const stream = streams.open(session);
      // The header keeps nginx from holding events back.
      return reply.type("text/event-stream").header("x-accel-buffering", "no").send(stream);
    },
  });
}
