import cors from "@fastify/cors";
import helmet from "@fastify/helmet";

import type { App } from "./route";

const PREFLIGHT_CACHE_SEC = 7200;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // React Native for Web writes its styles into the page as it runs.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  // Sign-in takes the address of any Hourfern server.
  connectSrc: ["'self'", "http:", "https:"],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export async function setSecurityHeaders(app: App): Promise<void> {
  await app.register(helmet, {
    // Helmet's own policy upgrades requests to HTTPS, which a server on a home network lacks.
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  // Any origin may call, since a token is sent on purpose and no cookie rides along.
  await app.register(cors, {
    origin: "*",
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: ["retry-after"],
    maxAge: PREFLIGHT_CACHE_SEC,
  });
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
}
