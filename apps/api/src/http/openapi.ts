import swagger from "@fastify/swagger";
import { errorAnswerSchema, wireChangeSchema } from "@hourfern/core/contracts";
import { KINDS, RECORD_SCHEMAS } from "@hourfern/core/records";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import { z } from "zod";

import manifest from "../../package.json";
import type { App } from "./route";

z.globalRegistry.add(errorAnswerSchema, { id: "Error" });
z.globalRegistry.add(wireChangeSchema, { $ref: "#/components/schemas/Change" });

/** The contracts leave each change unchecked until `readChange`, so its shape is added here. */
function describeChange(): object {
  const change = z.union(
    KINDS.map((kind) => z.object({ kind: z.literal(kind), record: RECORD_SCHEMAS[kind] })),
  );
  return z.toJSONSchema(change, {
    io: "input",
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
}

export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Hourfern API", version: manifest.version },
      components: {
        schemas: { Change: describeChange() },
        securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
