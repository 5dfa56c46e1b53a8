import type { PullAnswer, PushAnswer } from "@hourfern/core/contracts";
import type { Change, Task } from "@hourfern/core/records";
import { EventSourceParserStream } from "eventsource-parser/stream";

import type { Fetch } from "./in-process";

export interface Answer<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and otherwise text. */
  body: Body;
}

export type Page = Omit<PullAnswer, "changes"> & { changes: Change[] };

interface Watch {
  /** The next event's data, or undefined once the stream has ended. */
  next(): Promise<string | undefined>;
  stop(): void;
}

/** Plain HTTP requests, with none of the app's own client code. */
export interface Client {
  /** `request` is such as "GET /sync". A text body is sent as it is. */
  call<Body = unknown>(request: string, body?: unknown): Promise<Answer<Body>>;
  with(headers: Record<string, string>): Client;
  as(token: string): Client;
  push(ops: unknown[]): Promise<PushAnswer>;
  pull(since?: string): Promise<Page>;
  /** The tasks on the first page, tombstones included. */
  tasks(): Promise<Task[]>;
  /** Resolves after the event that greets a new stream. */
  watch(): Promise<Watch>;
}

export function tasksIn({ changes }: Page): Task[] {
  return changes.flatMap(({ kind, record }) => (kind === "task" ? record : []));
}

export async function succeeded<Body>(answer: Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`The call failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function createClient(
  url: string,
  send: Fetch = fetch,
  headers: Record<string, string> = {},
): Client {
  const client: Client = {
    async call<Body>(request: string, body?: unknown) {
      const [method, path = ""] = request.split(" ");
      const response = await send(url + path, {
        method,
        headers: { "content-type": "application/json", ...headers },
        body: typeof body === "string" ? body : JSON.stringify(body),
      });
      const isJson = response.headers.get("content-type")?.includes("json");
      const content = (await (isJson ? response.json() : response.text())) as Body;
      return { status: response.status, headers: response.headers, body: content };
    },
    with: (more) => createClient(url, send, { ...headers, ...more }),
    as: (token) => client.with({ authorization: `Bearer ${token}` }),
    push: (ops) => succeeded(client.call("POST /sync", { ops })),
    pull: (since) =>
      succeeded(client.call(since ? `GET /sync?since=${encodeURIComponent(since)}` : "GET /sync")),
    tasks: async () => tasksIn(await client.pull()),
    async watch() {
      const abort = new AbortController();
      const { status, body } = await send(`${url}/sync/events`, { headers, signal: abort.signal });
      if (status !== 200 || !body) throw new Error(`The stream was refused with ${status}`);
      const events = body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream())
        .getReader();
      await events.read();
      return { next: async () => (await events.read()).value?.data, stop: () => abort.abort() };
    },
  };
  return client;
}
