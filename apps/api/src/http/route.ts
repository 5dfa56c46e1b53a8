import { errorAnswerSchema, type Call } from "@hourfern/core/contracts";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

interface Route<C extends Call> {
  method: C["method"];
  url: string;
  schema: {
    summary: string;
    params: C["params"];
    querystring: C["query"];
    body: C["body"];
    response: C extends { answer: z.ZodType } ? { 200: C["answer"] } : unknown;
  };
}

function successOf({ answer, mediaType }: Call): object {
  if (answer) return { 200: answer };
  if (!mediaType) return { 204: z.null().describe("Done") };
  return { 200: { description: mediaType, content: { [mediaType]: { schema: z.string() } } } };
}

/** The route options that check a call against its contract and describe it. */
export function route<C extends Call>(call: C, summary: string): Route<C> {
  const schema = {
    summary,
    ...(call.params && { params: call.params }),
    ...(call.query && { querystring: call.query }),
    ...(call.body && { body: call.body }),
    response: { ...successOf(call), default: errorAnswerSchema },
  };
  return { method: call.method, url: call.path, schema: schema as Route<C>["schema"] };
}
