import { CALLS } from "@hourfern/core/contracts";

import { setPassword } from "../auth/passwords";
import { route, type App } from "../http/route";
import type { Services } from "../services";
import { deleteAccount, readAccount } from "./account";
import { listDevices, signOutDevice } from "./devices";

export function accountRoutes(app: App, services: Services): void {
  app.route({
    ...route(CALLS.readAccount, "Read the account"),
    handler: ({ session }) => readAccount(services, session),
  });
  app.route({
    ...route(CALLS.deleteAccount, "Erase the account and all that it holds"),
    handler: async ({ session }, reply) => {
      await deleteAccount(services, session);
      return reply.code(204).send();
    },
  });
  app.route({
    ...route(CALLS.setPassword, "Set or change the password"),
    handler: async ({ session, body, ip }, reply) => {
      await setPassword(services, session, body, ip);
      return reply.code(204).send();
    },
  });
  app.route({
    ...route(CALLS.listDevices, "List the signed-in devices"),
    handler: async ({ session }) => ({ devices: await listDevices(services, session) }),
  });
  app.route({
    ...route(CALLS.signOutDevice, "Sign a device out and remove its endpoint"),
    handler: async ({ session, params }, reply) => {
      await signOutDevice(services, session, params.id);
      return reply.code(204).send();
    },
  });
}
