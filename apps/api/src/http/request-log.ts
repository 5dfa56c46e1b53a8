import type { App } from "./route";

/** One line a request. It names the route and not the address, which can hold a feed's token. */
export function logRequests(app: App): void {
  app.addHook("onResponse", (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}
