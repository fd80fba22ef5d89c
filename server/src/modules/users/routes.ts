import { adminUserEndpoints } from "@hotcue/core/api/users";
import type { FastifyInstance } from "fastify";
import { getVenueTime, type AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { countUsers } from "./adminRepository.ts";
import { createUser, signOutUserDevices, updateUser } from "./adminService.ts";
import { exportUsers } from "./exportUsers.ts";
import {
  getUser,
  listUserDoors,
  listUserGuestPasses,
  listUsers,
} from "./queryService.ts";

export function registerUserRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, adminUserEndpoints.list, ({ query }) =>
    listUsers(context, query),
  );
  registerEndpoint(app, adminUserEndpoints.getCounts, ({ query }) =>
    countUsers(context.database, query.search, getVenueTime(context)),
  );
  registerEndpoint(app, adminUserEndpoints.export, ({ query, reply }) =>
    exportUsers(context, reply, query),
  );
  registerEndpoint(app, adminUserEndpoints.get, ({ params }) =>
    getUser(context, params.id),
  );
  registerEndpoint(app, adminUserEndpoints.create, ({ user, body }) =>
    createUser(context, user, body),
  );
  registerEndpoint(app, adminUserEndpoints.update, ({ user, params, body }) =>
    updateUser(context, user, params.id, body),
  );
  registerEndpoint(app, adminUserEndpoints.signOutDevices, ({ user, params }) =>
    signOutUserDevices(context, user, params.id),
  );
  registerEndpoint(app, adminUserEndpoints.listDoors, ({ params }) =>
    listUserDoors(context, params.id),
  );
  registerEndpoint(
    app,
    adminUserEndpoints.listGuestPasses,
    ({ params, query }) => listUserGuestPasses(context, params.id, query),
  );
}
