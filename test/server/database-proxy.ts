import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

import { Client } from "pg";

/** Stands between a server and PostgreSQL, to stage outages without touching the real one. */
export interface DatabaseProxy {
  url: string;
  /** Drops every connection and refuses new ones, as a killed PostgreSQL does. */
  cut(): void;
  restore(): Promise<void>;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();

  function forward(from: Socket, to: Socket): void {
    sockets.add(from.setNoDelay());
    from.on("error", () => to.destroy()).on("close", () => to.destroy());
    from.pipe(to);
  }

  const proxy = createServer((near) => {
    const far = connect(target);
    forward(near, far);
    forward(far, near);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const proxyPort = (proxy.address() as AddressInfo).port;
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxyPort}` });
  url.searchParams.delete("host");

  return {
    url: url.href,
    cut() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
    async restore() {
      await once(proxy.listen(proxyPort, "127.0.0.1"), "listening");
    },
  };
}
