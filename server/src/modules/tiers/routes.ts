import { adminTierEndpoints } from "@hotcue/core/api/tiers";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { tierRepository } from "./repository.ts";
import { tierService } from "./service.ts";

export function registerTierRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, adminTierEndpoints.list, ({ query }) =>
    tierRepository.listPage(context.database, query),
  );
  registerEndpoint(app, adminTierEndpoints.create, ({ user, body }) =>
    tierService.createRecord(context, user, body),
  );
  registerEndpoint(app, adminTierEndpoints.update, ({ user, params, body }) =>
    tierService.updateRecord(context, user, params.id, body),
  );
  registerEndpoint(app, adminTierEndpoints.remove, ({ user, params }) =>
    tierService.archiveRecord(context, user, params.id),
  );
}
