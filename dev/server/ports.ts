import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

/** The first free port from `port` on, or any free port. */
export async function freePort(port = 0): Promise<number> {
  const probe = createServer().listen(port);
  try {
    await once(probe, "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    return freePort(port + 1);
  }
  const address = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return address.port;
}
