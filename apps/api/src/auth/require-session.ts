import { signedOutError } from "../http/api-error";
import type { App } from "../http/route";
import type { Services } from "../services";
import type { Session } from "../store";
import { resumeSession } from "./sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    session: Session;
  }
}

/** Guards every route of `scope`, before any body is read. */
export function requireSession(scope: App, services: Services): void {
  scope.decorateRequest("session");
  scope.addHook("onRequest", async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) throw signedOutError();
    request.session = await resumeSession(services, token);
  });
  scope.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
}
