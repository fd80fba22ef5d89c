import { adminDoorEndpoints, doorEndpoints } from "@hotcue/core/api/doors";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { listMemberDoors } from "./accessService.ts";
import { doorService, listLockDevices } from "./adminService.ts";
import { doorRepository } from "./repository.ts";
import { unlockDoor } from "./unlockService.ts";

export function registerDoorRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, doorEndpoints.list, ({ user }) =>
    listMemberDoors(context, user.id),
  );
  registerEndpoint(app, doorEndpoints.unlock, ({ user, params }) =>
    unlockDoor(context, user.id, params.id),
  );
  registerEndpoint(app, adminDoorEndpoints.list, ({ query }) =>
    doorRepository.listPage(context.database, query),
  );
  registerEndpoint(app, adminDoorEndpoints.create, ({ user, body }) =>
    doorService.createRecord(context, user, body),
  );
  registerEndpoint(app, adminDoorEndpoints.update, ({ user, params, body }) =>
    doorService.updateRecord(context, user, params.id, body),
  );
  registerEndpoint(app, adminDoorEndpoints.remove, ({ user, params }) =>
    doorService.archiveRecord(context, user, params.id),
  );
  registerEndpoint(app, adminDoorEndpoints.listLockDevices, () =>
    listLockDevices(context),
  );
}
