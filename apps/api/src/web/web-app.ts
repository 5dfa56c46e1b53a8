import { extname } from "node:path";

import { fastifyStatic } from "@fastify/static";
import type { FastifyReply, FastifyRequest } from "fastify";

import { notFoundError } from "../http/api-error";
import type { App } from "../http/route";

const NOT_A_SCREEN = /^\/(api|auth|sync|account|feeds|health|assets|_expo)(\/|$)/;
/** The bundler puts a hash of the content into the name of each script, style, font and image. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

function setCaching(reply: FastifyReply, file: string): void {
  const policy = HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache";
  reply.header("cache-control", policy);
}

/** A mistyped call or a missing script must fail as such, and not be answered with a page. */
function asksForScreen({ method, url, headers }: FastifyRequest): boolean {
  const path = url.replace(/\?.*/, "");
  const takesHtml = /text\/html|\*\/\*/.test(headers.accept ?? "*/*") && !headers.authorization;
  return (
    ["GET", "HEAD"].includes(method) && takesHtml && !NOT_A_SCREEN.test(path) && !extname(path)
  );
}

/** Serves the built web app from `root`, if there is one, and answers all unknown addresses. */
export async function serveWebApp(app: App, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: setCaching,
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!root || !asksForScreen(request)) throw notFoundError();
    return reply.sendFile("index.html");
  });
}
