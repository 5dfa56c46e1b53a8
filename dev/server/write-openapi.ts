import { writeFile } from "node:fs/promises";

import { buildApp } from "@hourfern/api/app";

import { createMemoryStore } from "./memory-store";

async function writeOpenApi(): Promise<void> {
  const mailer = { send: (): Promise<void> => Promise.resolve() };
  const app = await buildApp({ store: createMemoryStore(), mailer, now: Date.now });
  const description: unknown = (await app.inject("/openapi.json")).json();
  const file = new URL("../../docs/openapi.json", import.meta.url);
  await writeFile(file, `${JSON.stringify(description, null, 2)}\n`);
  await app.close();
}

void writeOpenApi();
