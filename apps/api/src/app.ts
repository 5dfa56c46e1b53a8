import { fastify, LogController, type FastifyBaseLogger } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { accountRoutes } from "./account/routes";
import { requireSession } from "./auth/require-session";
import { signInRoutes, signOutRoutes } from "./auth/routes";
import { feedRoutes, feedSwitchRoutes } from "./feed/routes";
import { healthRoutes } from "./health";
import { scheduleHousekeeping } from "./housekeeping";
import { answerError } from "./http/errors";
import { acceptJson } from "./http/json-body";
import { describeApi } from "./http/openapi";
import { logRequests } from "./http/request-log";
import type { App } from "./http/route";
import { setSecurityHeaders } from "./http/security";
import type { Services } from "./services";
import { syncRoutes } from "./sync/routes";
import { serveWebApp } from "./web/web-app";

/** For every call but a push, which has its own limit. */
const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export interface AppOptions {
  log?: FastifyBaseLogger;
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  webAppDir?: string;
}

export async function buildApp(services: Services, options: AppOptions = {}): Promise<App> {
  const app: App = fastify({
    loggerInstance: options.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  acceptJson(app);
  logRequests(app);
  await setSecurityHeaders(app);
  await describeApi(app);

  healthRoutes(app, services);
  signInRoutes(app, services);
  feedRoutes(app, services);
  await app.register((signedIn: App, _options, done) => {
    requireSession(signedIn, services);
    signOutRoutes(signedIn, services);
    syncRoutes(signedIn, services);
    accountRoutes(signedIn, services);
    feedSwitchRoutes(signedIn, services);
    done();
  });
  await serveWebApp(app, options.webAppDir);

  scheduleHousekeeping(app, services);
  await app.ready();
  return app;
}
