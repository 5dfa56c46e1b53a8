import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { HEARTBEAT_MS } from "@hourfern/core/contracts";

import type { BackendRequest } from "@/services/backend";

import { createHttp } from "./http";

const http = createHttp(fetch as Parameters<typeof createHttp>[0]);
let server: Server;

async function serve(listener: RequestListener): Promise<BackendRequest> {
  server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { method: "GET", url, headers: { authorization: "Bearer secret" } };
}

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

it("gives the status and text of any answer", async () => {
  const request = await serve(({ headers }, response) =>
    response.writeHead(429).end(headers.authorization),
  );
  expect(await http.send(request)).toEqual({ status: 429, text: "Bearer secret" });
});

it("reports a broken connection", async () => {
  const request = await serve(({ socket }) => socket.destroy());
  expect(await http.send(request)).toBe("unreachable");
});

it("gives up after 10 seconds, also in the middle of an answer", async () => {
  const request = await serve((_request, response) => response.write("{"));
  jest.useFakeTimers({ doNotFake: ["nextTick"] });
  const answer = http.send(request);
  await once(server, "request");
  jest.advanceTimersByTime(10_000);
  expect(await answer).toBe("timeout");
});

it("passes on a stream's events, and then its end", async () => {
  const request = await serve((_request, response) => {
    response.write(": still here\n\nevent: change\nda", () => response.end("ta: one\n\n"));
  });
  const onEvent = jest.fn();
  await new Promise<void>((onEnd) => http.listen(request, { onEvent, onEnd }));
  expect(onEvent.mock.calls).toEqual([["change", "one"]]);
});

it("ends a stream that has missed two heartbeats", async () => {
  const request = await serve((_request, response) =>
    response.write("event: change\ndata: one\n\n"),
  );
  jest.useFakeTimers({ doNotFake: ["nextTick"] });
  const onEvent = jest.fn(() => jest.advanceTimersByTime(2 * HEARTBEAT_MS));
  await new Promise<void>((onEnd) => http.listen(request, { onEvent, onEnd }));
  expect(onEvent).toHaveBeenCalledTimes(1);
});

it("hangs up without a word when it is stopped", async () => {
  const request = await serve((_request, response) => response.flushHeaders());
  const onEnd = jest.fn();
  const stop = http.listen(request, { onEvent: jest.fn(), onEnd });
  const [, response] = await once(server, "request");
  stop();
  await once(response, "close");
  expect(onEnd).not.toHaveBeenCalled();
});
